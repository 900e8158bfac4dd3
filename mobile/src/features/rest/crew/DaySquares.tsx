import type { RestDay } from '@sternlight/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useToday';
import { makeStyles, makeVariants, useTint } from '../../../theme';
import { DAY_LOOKS, statusOf, type DayStatus } from '../words';

const ACROSS_A_PHONE = 11;

interface SquareProps {
  number: number;
  status: DayStatus;
  across: number;
}

/** A screen holds hundreds, so each is a single text of two lines. */
const Square = memo(function Square({ number, status, across }: SquareProps) {
  const { tone, icon } = DAY_LOOKS[status];
  const styles = useStyles();
  const width = useWidth(across);
  const tint = useTint(tone);
  const free = status === 'free';
  return (
    <Text
      variant="badge"
      tone={free ? 'muted' : tone}
      allowFontScaling={false}
      style={[styles.square, width, !free && tint]}
    >
      {free ? number : `${number}\n`}
      {!free && <Icon name={icon} size={12} tone={tone} />}
    </Text>
  );
});

/** A month as a square a day, in the same place for everyone so that a column is a date. */
export const DaySquares = memo(function DaySquares({ days }: { days: readonly RestDay[] }) {
  const across = useLayout().compact ? ACROSS_A_PHONE : days.length;
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.squares} aria-hidden>
      {days.map((day, index) => (
        <Square key={index} number={index + 1} status={statusOf(day, today)} across={across} />
      ))}
    </View>
  );
});

const useWidth = makeVariants((across: number) => ({
  width: `${Math.floor(10_000 / across) / 100}%`,
}));

const useStyles = makeStyles(({ colors, radius }) => ({
  squares: { flexDirection: 'row', flexWrap: 'wrap' },
  square: {
    textAlign: 'center',
    paddingVertical: 2,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
}));
