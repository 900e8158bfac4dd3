import type { Effect } from '@sternlight/domain';
import type { TrailEntry } from '../../components';

export const CONFLICT = { icon: 'git-compare-outline', tone: 'amber' } as const;

export function lookOf({ create, deleted, lost }: Effect): Pick<TrailEntry, 'icon' | 'tone'> {
  if (deleted) return { icon: 'trash-outline', tone: 'neutral' };
  if (lost) return CONFLICT;
  return create ? { icon: 'add', tone: 'accent' } : { icon: 'pencil', tone: 'info' };
}
