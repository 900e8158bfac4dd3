import { musterOf, type DrillEvent, type DrillType } from '@sternlight/domain';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

const ICONS = {
  fire: 'flame-outline',
  abandon_ship: 'help-buoy-outline',
  other: 'megaphone-outline',
} as const;

export const drillIcon = (type: DrillType): IconName => ICONS[musterOf(type) ?? 'other'];

/** The marks of the calendar, each with a shape of its own as well as a colour. */
export const MARKS = [
  { state: 'held', icon: 'checkmark-circle', tone: 'green' },
  { state: 'overdue', icon: 'alert-circle', tone: 'red' },
  { state: 'due', icon: 'time', tone: 'accent' },
  { state: 'planned', icon: 'ellipse-outline', tone: 'neutral' },
] as const satisfies { state: string; icon: IconName; tone: Tone }[];

export const stateOf = (event: DrillEvent) =>
  event.state === 'due' && event.level === 'red' ? 'overdue' : event.state;
