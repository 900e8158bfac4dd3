import {
  daysBetween,
  formatDate,
  groupBy,
  plusDays,
  type CalendarDate,
  type DrillEvent,
} from '@sternlight/domain';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { MARKS, stateOf } from './look';

interface Props {
  from: CalendarDate;
  to: CalendarDate;
  today: CalendarDate;
  events: readonly DrillEvent[];
  chosen: CalendarDate | undefined;
  onChoose: (date: CalendarDate) => void;
}

/** The weeks that hold these days, each from its Monday. */
function weeksOf(from: CalendarDate, to: CalendarDate): CalendarDate[][] {
  const monday = plusDays(from, 1 - Number(formatDate(from, 'i')));
  return Array.from({ length: Math.floor(daysBetween(monday, to) / 7) + 1 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => plusDays(monday, week * 7 + day)),
  );
}

/** A month's days, each marked with the drills that were held or fall due on it. */
export function MonthGrid({ from, to, today, events, chosen, onChoose }: Props) {
  const { t } = useTranslation('drills');
  const styles = useStyles();
  const weeks = weeksOf(from, to);
  const eventsOn = groupBy(events, ({ date }) => date);

  function day(date: CalendarDate) {
    if (date < from || date > to) return <View key={date} style={styles.cell} />;
    const drills: DrillEvent[] = eventsOn.get(date) ?? [];
    const told = drills.map((drill) => `${drill.type.name}: ${t(`state.${stateOf(drill)}`)}`);
    return (
      <Touchable
        key={date}
        aria-label={[formatDate(date), ...told].join(', ')}
        onPress={() => onChoose(date)}
        style={[styles.cell, date === today && styles.today, date === chosen && styles.chosen]}
      >
        <Text
          variant={date === today ? 'label' : 'body'}
          tone={date === today ? 'accent' : 'default'}
        >
          {formatDate(date, 'd')}
        </Text>
        <View style={styles.marks}>
          {MARKS.filter(({ state }) => drills.map(stateOf).includes(state)).map(
            ({ icon, tone }) => (
              <Icon key={icon} name={icon} tone={tone} size={14} />
            ),
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.week} aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="overline" tone="muted" centered style={styles.weekday}>
            {formatDate(date, 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(day)}
        </View>
      ))}
      <Row wrap style={styles.key}>
        {MARKS.map(({ state, icon, tone }) => (
          <Row key={state} gap="xs">
            <Icon name={icon} tone={tone} size={14} />
            <Text variant="caption" tone="muted">
              {t(`state.${state}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  grid: { marginHorizontal: -space.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  today: { backgroundColor: colors.accentTint },
  chosen: { borderColor: colors.accent },
  marks: { flexDirection: 'row', minHeight: 16 },
  key: { justifyContent: 'center', paddingTop: space.md },
}));
