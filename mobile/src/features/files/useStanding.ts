import type { IconName } from '../../components';
import type { FileFacts, KeptFile } from '../../database/repositories/files';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import type { Tone } from '../../theme';
import { useKept } from './useKept';

const LOOKS = {
  pending: { icon: 'time-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'alert-circle', tone: 'red' },
  queued: { icon: 'time-outline', tone: 'neutral' },
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  here: { icon: 'arrow-down-circle', tone: 'accent' },
  remote: { icon: 'cloud-outline', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

/** With no link nothing has failed: the file is only waiting. */
function stageOf(file: FileFacts, kept: KeptFile | null, offline: boolean): keyof typeof LOOKS {
  if (!kept || kept.state === 'dropped') return file.fileKey ? 'remote' : 'pending';
  const moving = kept.movedBytes > 0 && !kept.problem;
  if (kept.state === 'wanted') return moving ? 'downloading' : 'queued';
  if (kept.state === 'refused') return 'failed';
  if (kept.state !== 'pending') return 'here';
  if (moving) return 'uploading';
  return kept.problem && !offline ? 'failed' : 'pending';
}

/** Where a file stands between this device and the server, with the words and icon that say so. */
export function useStanding(file: FileFacts) {
  const { t } = useTranslation('files');
  const kept = useKept(file.id);
  const offline = useSyncStatus(({ link }) => link.state === 'offline' || link.state === 'syncing');
  if (kept === undefined) return undefined;
  const stage = stageOf(file, kept, offline);
  const percent = Math.min(99, Math.floor((100 * (kept?.movedBytes ?? 0)) / file.sizeBytes));
  return { kept, stage, label: t(`state.${stage}`, { percent }), ...LOOKS[stage] };
}
