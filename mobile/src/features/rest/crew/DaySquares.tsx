import type { RestDay } from '@sternlight/domain';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useToday';
import { statusOf } from '../words';
import { Square } from './Square';

const ACROSS_A_PHONE = 11;

/** A month as a square a day, in the same place for everyone so that a column is a date. */
export function DaySquares({ days }: { days: readonly RestDay[] }) {
  const across = useLayout().compact ? ACROSS_A_PHONE : days.length;
  const width = `${Math.floor(10_000 / across) / 100}%` as const;
  const today = useToday();
  return (
    <View style={styles.squares} aria-hidden>
      {days.map((day, index) => (
        <Square key={index} number={index + 1} status={statusOf(day, today)} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ squares: { flexDirection: 'row', flexWrap: 'wrap' } });
