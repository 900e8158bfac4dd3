import { SIGNATURE_BOX, signatureStrokes, type Signature } from '@sternlight/domain';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { PenLine, TypedName } from './Ink';

const VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;

interface Props {
  signature: Signature;
  /** The ship's clock, where the record that was signed shows its own time by it. */
  offset?: number;
}

/** A signature as it was given, over its signer's name and the time. */
export function SignatureView({ signature: { name, image, at }, offset }: Props) {
  const { t } = useTranslation('signature');
  const styles = useStyles();
  return (
    <View style={styles.slip}>
      {signatureStrokes(image).length > 0 ? (
        <View accessible role="img" aria-label={t('drawnBy', { name })} style={styles.drawing}>
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <PenLine path={image} width={6} />
          </Svg>
        </View>
      ) : (
        <TypedName name={name} />
      )}
      <View style={styles.rule} />
      <Text variant="caption" tone="muted">
        {t('caption', { name, when: formatDateTime(at, offset) })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  slip: {
    gap: space.xs,
    maxWidth: 360,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  drawing: { width: 168, aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height },
  rule: { height: 1, backgroundColor: colors.lineStrong },
}));
