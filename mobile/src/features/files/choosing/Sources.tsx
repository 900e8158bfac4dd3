import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, Linking, Platform, View } from 'react-native';
import { Icon, Notice, Text, Touchable } from '../../../components';
import type { FileFacts } from '../../../database/repositories/files';
import { useTranslation } from '../../../i18n';
import { keepPicked, type Picked } from '../../../services/files/kept';
import { currentSession } from '../../../store/session';
import { makeStyles, useTheme } from '../../../theme';
import { describeError } from '../../../utils/format';
import { photoAt, pickFiles, pickPhotos, resized } from './pickers';
import { Viewfinder } from './Viewfinder';

export interface SourcesProps {
  /** How many more files may be added. */
  room: number;
  /** Called once the file is safe in the app's own storage. */
  onAdd: (file: FileFacts) => void;
  /** Says when chosen files begin and cease to be on their way there. */
  onAdding?: (adding: boolean) => void;
}

const SOURCES = [
  ['camera', 'camera-outline'],
  ['library', 'images-outline'],
  ['file', 'document-attach-outline'],
] as const;
type Source = (typeof SOURCES)[number][0];

export function Sources({ room, onAdd, onAdding }: SourcesProps) {
  const { t } = useTranslation('files');
  const { colors } = useTheme();
  const styles = useStyles();
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState<'closed' | 'open' | 'refused'>('closed');
  const [busy, setBusy] = useState<Source>();
  const [problems, setProblems] = useState<string[]>([]);

  async function take(source: Source, all: Picked[]) {
    if (all.length === 0) return;
    const found: string[] = all.length > room ? [t('source.tooMany', { count: room })] : [];
    setCamera('closed');
    setBusy(source);
    onAdding?.(true);
    for (const picked of all.slice(0, room)) {
      try {
        onAdd(
          await keepPicked(currentSession(), source === 'file' ? picked : await resized(picked)),
        );
      } catch (error) {
        found.push(t('source.refused', { name: picked.name, reason: describeError(error) }));
      }
    }
    setBusy(undefined);
    setProblems(found);
    onAdding?.(false);
  }

  async function choose(source: Source) {
    Keyboard.dismiss();
    setProblems([]);
    if (source === 'camera') setCamera((await askForCamera()).granted ? 'open' : 'refused');
    else await take(source, await (source === 'file' ? pickFiles : pickPhotos)(room));
  }

  function fail(error: unknown) {
    setCamera('closed');
    setProblems([describeError(error)]);
  }

  const settings = { label: t('camera.settings'), onPress: () => Linking.openSettings() };
  return (
    <>
      {room > 0 && (
        <View style={styles.sources}>
          {SOURCES.map(([source, icon]) => (
            <Touchable
              key={source}
              aria-busy={busy === source}
              disabled={!!busy}
              onPress={() => void choose(source).catch(fail)}
              style={styles.source}
            >
              {busy === source ? (
                <ActivityIndicator color={colors.accentInk} aria-hidden />
              ) : (
                <Icon name={icon} size={22} tone="accent" />
              )}
              <Text variant="badge" tone="accent" centered>
                {t(`source.${source}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {problems.length > 0 && <Notice tone="red" message={problems.join('\n')} />}
      {camera === 'refused' && (
        <Notice
          tone="amber"
          title={t('camera.refused')}
          message={t('camera.refusedHint')}
          action={Platform.OS !== 'web' && settings}
        />
      )}
      {camera === 'open' && (
        <Viewfinder
          onPhoto={(uri) => void take('camera', [photoAt(uri)])}
          onFailure={() => fail(t('camera.failed'))}
          onClose={() => setCamera('closed')}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  sources: { flexDirection: 'row', gap: space.sm, marginTop: 2 },
  source: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.lineStrong,
  },
}));
