import type { RestDay } from '@sternlight/domain';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useToday';
import { inkColor, useTheme } from '../../../theme';
import { DAY_LOOKS, statusOf } from '../words';

const ACROSS_A_PHONE = 11;

/** A month as a square a day, in the same place for everyone so that a column is a date. */
export function useSquares(days: readonly RestDay[]) {
  const theme = useTheme();
  const today = useToday();
  const across = useLayout().compact ? ACROSS_A_PHONE : days.length;
  const squares = days.map((day) => {
    const status = statusOf(day, today);
    const look = status === 'free' ? undefined : DAY_LOOKS[status];
    const backgroundColor = look && theme.tones[look.tone].tint;
    return {
      icon: look?.icon,
      color: inkColor(theme, look?.tone ?? 'muted'),
      box: { paddingBlock: 3, borderRadius: theme.radius.sm, backgroundColor },
    };
  });
  return { across, squares };
}
