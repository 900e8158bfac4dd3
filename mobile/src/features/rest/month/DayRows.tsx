import { formatDate, type CalendarDate, type RestDay } from '@sternlight/domain';
import { View } from 'react-native';
import { Card, Icon, Stack, Text, Touchable } from '../../../components';
import { useInStages } from '../../../hooks/useInStages';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { formatHours } from '../../../utils/format';
import { inOneLine } from '../../../utils/inOneLine';
import { DayBar } from '../DayBar';
import { lookOf, statusOf } from '../words';

const SCALE = ['00', '06', '12', '18', '24'];

interface Props {
  days: readonly RestDay[];
  onOpen: (date: CalendarDate) => void;
}

/** A month as a line a day. Days still to come are listed only if they are planned. */
export function DayRows({ days, onOpen }: Props) {
  const { t } = useTranslation('rest');
  const styles = useStyles();
  const today = useToday();
  const listed = days.filter(({ date, state }) => date <= today || state === 'planned');
  const shown = useInStages(listed, 12);
  if (shown.length === 0) return null;

  const row = (day: RestDay) => {
    const { icon, tone, label } = lookOf(statusOf(day, today));
    const red = tone === 'red';
    const ink = red ? 'red' : day.state === 'recorded' ? 'default' : 'muted';
    const remark = inOneLine(
      day.state !== 'recorded' && label,
      day.leave && t('status.leave'),
      red && day.locked && t('status.approved'),
      day.waiting.length > 0 && t('status.amended'),
      ...day.breaches.map((code) => t(`broken.${code}`)),
      day.comment,
    );
    return (
      <Touchable
        key={day.date}
        onPress={() => onOpen(day.date)}
        style={[styles.row, red && styles.red]}
      >
        <Text variant="label" tone={ink} style={styles.date}>
          {formatDate(day.date, 'EEE d')}
        </Text>
        <Stack grow gap="xs">
          {day.restCells && (
            <DayBar
              cells={day.restCells}
              tone={day.compliant ? 'accent' : tone}
              pale={day.leave || day.state === 'planned'}
            />
          )}
          {remark !== '' && (
            <Text variant="caption" tone={red ? 'red' : 'muted'} numberOfLines={2}>
              {remark}
            </Text>
          )}
        </Stack>
        <View style={styles.end}>
          <Text variant="label" tone={ink}>
            {day.verdict && formatHours(day.verdict.restHours)}
          </Text>
          <View role="img" aria-label={label}>
            <Icon name={icon} size={16} tone={tone} />
          </View>
        </View>
      </Touchable>
    );
  };
  return (
    <Card style={styles.card}>
      <View style={styles.row} aria-hidden>
        <View style={styles.date} />
        <View style={styles.scale}>
          {SCALE.map((hour) => (
            <Text key={hour} variant="badge" tone="muted">
              {hour}
            </Text>
          ))}
        </View>
        <View style={styles.end} />
      </View>
      {shown.map(row)}
    </Card>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  card: { gap: 2, padding: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  red: { backgroundColor: tones.red.tint },
  date: { width: 56 },
  scale: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
  },
  end: {
    width: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
}));
