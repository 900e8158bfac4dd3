import {
  daysBetween,
  formatDate,
  plusDays,
  type CalendarDate,
  type DateSpan,
  type RestDay,
} from '@sternlight/domain';
import { View } from 'react-native';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { inOneLine } from '../../../utils/inOneLine';
import { describeDay, lookOf, statusOf } from '../words';

export const WEEK = 7;
const DAYS_BEHIND = 5;

/** The seven days that hold a date. Today's end with tomorrow, so that yesterday is always at hand. */
export function weekAround(date: CalendarDate, today: CalendarDate): DateSpan {
  const weeks = Math.floor((daysBetween(today, date) + DAYS_BEHIND) / WEEK);
  const from = plusDays(today, weeks * WEEK - DAYS_BEHIND);
  return { from, to: plusDays(from, WEEK - 1) };
}

interface Props {
  days: readonly RestDay[];
  date: CalendarDate;
  unsaved: readonly CalendarDate[];
  onChange: (date: CalendarDate) => void;
}

export function WeekStrip({ days, date, unsaved, onChange }: Props) {
  const { t } = useTranslation(['rest', 'common']);
  const styles = useStyles();
  const today = useToday();
  const { from, to } = weekAround(date, today);

  const button = (day: RestDay) => {
    const { icon, tone } = lookOf(statusOf(day, today));
    const pending = unsaved.includes(day.date);
    return (
      <Touchable
        key={day.date}
        role="radio"
        aria-checked={day.date === date}
        aria-label={inOneLine(describeDay(day, today), pending && t('status.unsaved'))}
        onPress={() => onChange(day.date)}
        style={[styles.day, day.date === date && styles.chosen, tone === 'red' && styles.red]}
      >
        <Text variant="badge" tone={day.date === today ? 'accent' : 'muted'} numberOfLines={1}>
          {day.date === today ? t('common:today') : formatDate(day.date, 'EEE')}
        </Text>
        <Text variant="strong" tone={tone === 'red' ? tone : 'default'}>
          {Number(day.date.slice(-2))}
        </Text>
        <Icon name={pending ? 'pencil' : icon} size={14} tone={pending ? 'accent' : tone} />
      </Touchable>
    );
  };
  const step = (by: number) => () => onChange(plusDays(date, by));
  return (
    <Stack gap="xs" style={styles.strip}>
      <Row>
        <IconButton icon="chevron-back" label={t('day.earlier')} onPress={step(-WEEK)} />
        <Stack grow>
          <Text variant="strong" centered role="heading" aria-level={2}>
            {formatDate(date, 'EEEE d MMM yyyy')}
          </Text>
        </Stack>
        <IconButton icon="chevron-forward" label={t('day.later')} onPress={step(WEEK)} />
      </Row>
      <View role="radiogroup" aria-label={t('day.days')} style={styles.days}>
        {days.filter((day) => day.date >= from && day.date <= to).map(button)}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  strip: { marginTop: -space.md },
  days: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  red: { backgroundColor: tones.red.tint },
}));
