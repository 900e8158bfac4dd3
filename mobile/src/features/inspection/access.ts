import { useViewer } from '../../hooks/useViewer';

/** An inspection reads the whole crew's rest, so it is for those who may: the Master and the shore. */
export const useMayInspect = (vesselId: string) =>
  useViewer().can('read', 'restDays', { vesselId });
