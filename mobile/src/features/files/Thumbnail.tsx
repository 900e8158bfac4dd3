import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import type { FileFacts, KeptFile } from '../../database/repositories/files';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { familyOf, iconOf } from './describe';
import { Image } from './Image';
import { isLacking, isWhole, useDownload, useFileUri } from './useKept';
import { useStanding } from './useStanding';

/** A larger picture crosses a metered link only when someone opens it. */
const UNASKED_BYTES = 2 * 1024 * 1024;
const SIDE = 104;

function Picture({ file }: { file: KeptFile }) {
  const uri = useFileUri(file);
  return (
    <Image
      source={uri}
      alt=""
      cachePolicy="none"
      recyclingKey={file.id}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** An attachment as a small square, which says if it is not uploaded yet and opens the full view. */
export function Thumbnail({ file, onRemove }: { file: FileFacts; onRemove?: () => void }) {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useStackNavigation();
  const { tones } = useTheme();
  const styles = useStyles();
  const standing = useStanding(file);
  const whole = standing?.kept && isWhole(standing.kept) ? standing.kept : undefined;
  const isPicture = familyOf(file) === 'image';
  const lacking = useIsFocused() && !!standing && isLacking(standing.kept);
  useDownload(
    'attachments',
    lacking && isPicture && file.sizeBytes <= UNASKED_BYTES ? file : undefined,
  );

  const name = file.fileName || t('file');
  const badge = standing && ['pending', 'uploading', 'failed'].includes(standing.stage) && standing;
  return (
    <View>
      <Touchable
        aria-label={[t('open', { name }), ...(badge ? [badge.label] : [])].join(', ')}
        onPress={() => navigation.navigate('File', { fileId: file.id })}
        style={styles.square}
        activeStyle={styles.active}
      >
        <View style={styles.face}>
          <Icon name={iconOf(file)} size={26} tone="accent" />
          <Text
            variant="badge"
            tone="muted"
            centered
            numberOfLines={badge ? 1 : 2}
            style={styles.name}
          >
            {name}
          </Text>
        </View>
        {isPicture && whole && <Picture file={whole} />}
        {badge && (
          <View style={[styles.badge, { backgroundColor: tones[badge.tone].tint }]}>
            <Icon name={badge.icon} size={14} tone={badge.tone} />
            <Text variant="badge" tone={badge.tone} style={styles.words}>
              {badge.label}
            </Text>
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('common:remove', { name })}
          onPress={onRemove}
          style={styles.remove}
          activeStyle={styles.active}
        >
          <View style={styles.cross}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  square: {
    width: SIDE,
    minHeight: SIDE,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surfaceMuted,
  },
  active: { borderColor: colors.accent },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: 6 },
  name: { alignSelf: 'stretch' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  words: { flex: 1 },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: {
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surface,
  },
}));
