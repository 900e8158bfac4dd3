import { onDemand } from '../../hooks/onDemand';
import type { SourcesProps } from './choosing/Sources';

const useChoosing = onDemand(() => import('./choosing/Sources'));

/** The ways to add a file. The camera and the pickers load after the first screen. */
export function FileSources(props: SourcesProps) {
  const choosing = useChoosing();
  return choosing && <choosing.Sources {...props} />;
}
