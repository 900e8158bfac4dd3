import type { FaultLog } from '@sternlight/domain';
import { Card, Section, Trail, type TrailEntry } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';

/** Who logged a fault and when, and how it was closed. */
export function FaultProgress({ fault }: { fault: FaultLog }) {
  const { t } = useTranslation('safety');
  const { nameOf } = useViewer();
  const byline = (at: string | null, memberId: string | null) =>
    inOneLine(at && formatDateTime(at), memberId && nameOf(memberId));

  const entries: TrailEntry[] = [
    {
      id: 'opened',
      title: t('fault.openedAt'),
      caption: byline(fault.openedAt, fault.authorId),
      icon: 'flag-outline',
    },
  ];
  if (fault.status === 'closed') {
    entries.push({
      id: 'closed',
      title: t('faults.closed'),
      caption: byline(fault.closedAt, fault.closedById),
      icon: 'checkmark',
      tone: 'green',
      body: fault.resolution,
    });
  }
  return (
    <Section title={t('fault.progress')}>
      <Card>
        <Trail entries={entries} />
      </Card>
    </Section>
  );
}
