import { inkColor, useTheme } from '../../../theme';
import { DAY_LOOKS, type DayStatus } from '../words';

export interface SquareProps {
  /** The day of the month. */
  number: number;
  status: DayStatus;
  width: `${number}%`;
}

/** A day's square, in styles that mean the same to a phone and to a browser. */
export function useSquareLook({ status, width }: SquareProps) {
  const theme = useTheme();
  const look = status === 'free' ? undefined : DAY_LOOKS[status];
  return {
    icon: look?.icon,
    color: inkColor(theme, look?.tone ?? 'muted'),
    box: {
      width,
      paddingBlock: 3,
      borderRadius: theme.radius.sm,
      borderWidth: 1,
      borderStyle: 'solid',
      borderColor: theme.colors.surface,
      backgroundColor: look && theme.tones[look.tone].tint,
    },
  } as const;
}

export const ICON_SIZE = 12;
