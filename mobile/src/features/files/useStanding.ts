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

/** Whether an upload has failed. With no link none has: the file is only waiting. */
export function useHasFailed(kept: KeptFile | null | undefined): boolean {
  const linked = useSyncStatus(({ link }) => link.state !== 'offline' && link.state !== 'syncing');
  return kept?.state === 'refused' || (kept?.state === 'pending' && !!kept.problem && linked);
}

function stageOf(file: FileFacts, kept: KeptFile | null, failed: boolean): keyof typeof LOOKS {
  if (!kept || kept.state === 'dropped') return file.fileKey ? 'remote' : 'pending';
  const moving = kept.movedBytes > 0 && !kept.problem;
  if (kept.state === 'wanted') return moving ? 'downloading' : 'queued';
  if (failed) return 'failed';
  if (kept.state !== 'pending') return 'here';
  return moving ? 'uploading' : 'pending';
}

/** Where a file stands between this device and the server, with the words and icon that say so. */
export function useStanding(file: FileFacts) {
  const { t } = useTranslation('files');
  const kept = useKept(file.id);
  const failed = useHasFailed(kept);
  if (kept === undefined) return undefined;
  const stage = stageOf(file, kept, failed);
  const percent = Math.min(99, Math.floor((100 * (kept?.movedBytes ?? 0)) / file.sizeBytes));
  return { kept, stage, label: t(`state.${stage}`, { percent }), ...LOOKS[stage] };
}
