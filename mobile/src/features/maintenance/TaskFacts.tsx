import { DEFAULT_WARNING, formatDate, likelyDueAt, type ScheduledTask } from '@sternlight/domain';
import { Card, Facts, Section, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { formatHours } from '../../utils/format';
import { useRunning } from './queries';
import {
  describeDone,
  describeInterval,
  describeNextDue,
  describePace,
  describeSpan,
} from './words';

/** When a task was done and falls due. */
export function TaskFacts({ scheduled }: { scheduled: ScheduledTask }) {
  const { task, engine, lastDoneAt, lastDoneHours, currentHours } = scheduled;
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const running = useRunning(task.vesselId, engine);
  const likely = running && likelyDueAt(scheduled, running, today);
  const warning = describeSpan({
    hours: task.intervalHours && (task.warnHours ?? DEFAULT_WARNING.hours),
    days: (task.intervalDays ?? task.intervalMonths) && (task.warnDays ?? DEFAULT_WARNING.days),
  });
  return (
    <Section title={t('task.schedule')}>
      <Card>
        <Facts
          items={[
            { label: t('task.lastDone'), value: describeDone(lastDoneAt, lastDoneHours) },
            { label: t('task.nextDue'), value: describeNextDue(scheduled) },
            { label: t('task.interval'), value: describeInterval(task) },
            { label: t('task.warning'), value: warning },
            engine && {
              label: t('task.meterNow', { engine: engine.name }),
              value: currentHours === null ? t('hours.never') : formatHours(currentHours),
            },
            !!likely && {
              label: t('task.likelyDue'),
              value: (
                <>
                  <Text>{formatDate(likely)}</Text>
                  <Text variant="caption" tone="muted">
                    {t('task.atPace', { hours: describePace(running.hoursPerDay) })}
                  </Text>
                </>
              ),
            },
          ]}
        />
      </Card>
    </Section>
  );
}
