import type { ScheduledTask } from '@sternlight/domain';
import { Pill, ProgressBar, VerdictPill } from '../../components';
import { useTranslation } from '../../i18n';

export function CriticalPill({ large }: { large?: boolean }) {
  const { t } = useTranslation('maintenance');
  return <Pill tone="accent" icon="flash" label={t('critical')} large={large} />;
}

export function TaskPills({ scheduled, large }: { scheduled: ScheduledTask; large?: boolean }) {
  return (
    <>
      <VerdictPill verdict={scheduled.verdict} large={large} />
      {scheduled.task.critical && <CriticalPill large={large} />}
    </>
  );
}

export function TaskProgress({ scheduled: { progress, verdict } }: { scheduled: ScheduledTask }) {
  const { t } = useTranslation('maintenance');
  return <ProgressBar value={progress ?? 0} tone={verdict.level} label={t('progress')} />;
}
