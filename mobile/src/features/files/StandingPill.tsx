import { Pill } from '../../components';
import type { FileFacts } from '../../database/repositories/files';
import { useStanding } from './useStanding';

/** Says whether a file is on this device, or on its way. `quiet` leaves out "Not downloaded". */
export function StandingPill({ file, quiet }: { file: FileFacts; quiet?: boolean }) {
  const standing = useStanding(file);
  if (!standing || (quiet && standing.stage === 'remote')) return null;
  return <Pill label={standing.label} icon={standing.icon} tone={standing.tone} />;
}
