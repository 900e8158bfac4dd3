import { Path } from 'react-native-svg';
import { Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';

/** Pen strokes, for inside an `Svg`. */
export function PenLine({ path, width }: { path: string; width: number }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.accentInk}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A name that stands as a signature. */
export function TypedName({ name }: { name: string }) {
  const { t } = useTranslation('signature');
  const styles = useStyles();
  return (
    <Text tone="accent" aria-label={t('typedBy', { name })} role="img" style={styles.typed}>
      {name}
    </Text>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // No italic face is shipped, and iOS makes none up.
  typed: {
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.5,
    paddingHorizontal: space.xs,
    transform: [{ skewX: '-12deg' }],
  },
}));
