import { tally, type JudgedFault, type Verdict } from '@sternlight/domain';
import { LevelPill, Pill, Row, VerdictPill } from '../../components';
import { useTranslation } from '../../i18n';
import type { RegisterEntry } from './queries';

export function OpenFaultsPill({ faults, large }: { faults: Verdict[]; large?: boolean }) {
  const { t } = useTranslation('safety');
  const count = faults.length;
  const label = count > 0 ? t('status.faults', { count }) : t('faults.none');
  return <LevelPill level={tally(faults).level} label={label} large={large} />;
}

/** Everything that is amiss with an item. It is "In date" only when nothing is. */
export function ItemPills({ entry, large }: { entry: RegisterEntry; large?: boolean }) {
  const { t } = useTranslation('safety');
  const { verdict, verdicts, faults } = entry;
  if (!verdict) return <Pill label={t('status.undated')} large={large} />;
  if (verdict.level === 'green') {
    return <LevelPill level="green" label={t('status.inDate')} large={large} />;
  }
  return (
    <Row gap="xs" wrap>
      {verdicts
        .filter(({ level }) => level !== 'green')
        .map((due) => (
          <VerdictPill key={due.reason.code} verdict={due} large={large} />
        ))}
      {faults.length > 0 && <OpenFaultsPill faults={faults} large={large} />}
    </Row>
  );
}

export function FaultPill({ judged, large }: { judged: JudgedFault; large?: boolean }) {
  const { t } = useTranslation('safety');
  const { fault, verdict } = judged;
  if (!verdict) return <Pill icon="checkmark" label={t('faults.closed')} large={large} />;
  return (
    <LevelPill level={verdict.level} label={t(`fault.openAt.${fault.severity}`)} large={large} />
  );
}
