import { taskName, type ScheduledTask } from '@sternlight/domain';
import { Row, Stack, Text, VerdictPill, type Column } from '../../components';
import { i18n } from '../../i18n';
import { mostUrgentFirst } from './queries';
import { CriticalPill, TaskProgress } from './TaskStatus';
import { describeDone, describeEquipment, describeInterval, describeNextDue } from './words';

const t = i18n.getFixedT(null, 'maintenance');

export const taskColumns = (): Column<ScheduledTask>[] => [
  {
    title: t('list.task'),
    flex: 2.2,
    sortBy: taskName,
    cell: (scheduled) => (
      <Stack gap="xs">
        <Text variant="label" numberOfLines={2}>
          {scheduled.task.title}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="caption" tone="muted">
            {describeEquipment(scheduled)}
          </Text>
          {scheduled.task.critical && <CriticalPill />}
        </Row>
      </Stack>
    ),
  },
  { title: t('task.interval'), cell: ({ task }) => describeInterval(task) },
  {
    title: t('task.lastDone'),
    flex: 1.2,
    sortBy: ({ lastDoneAt }) => lastDoneAt,
    cell: ({ lastDoneAt, lastDoneHours }) => describeDone(lastDoneAt, lastDoneHours),
  },
  { title: t('task.nextDue'), sortBy: ({ nextDueAt }) => nextDueAt, cell: describeNextDue },
  {
    title: t('list.status'),
    flex: 1.3,
    compare: mostUrgentFirst,
    cell: (scheduled) => (
      <Stack gap="sm">
        <VerdictPill verdict={scheduled.verdict} />
        <TaskProgress scheduled={scheduled} />
      </Stack>
    ),
  },
];
