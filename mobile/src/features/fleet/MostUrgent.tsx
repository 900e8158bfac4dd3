import type { AreaFinding } from '@sternlight/domain';
import { useState } from 'react';
import { Button, Section } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useTranslation } from '../../i18n';
import { FindingRow } from './FindingRow';

const AT_FIRST = 5;
const AT_A_TIME = 20;

/** The head of a list of findings, and more of it on request. */
export function MostUrgent({ findings }: { findings: AreaFinding[] }) {
  const { t } = useTranslation('fleet');
  const [shown, setShown] = useState(AT_FIRST);
  const count = Math.min(findings.length - shown, AT_A_TIME);
  const drawn = useInStages(findings.slice(0, shown), 3);
  return (
    <Section title={t('dashboard.mostUrgent')}>
      {drawn.map((finding, place) => (
        <FindingRow key={place} finding={finding} />
      ))}
      {count > 0 && (
        <Button
          variant="quiet"
          label={t('dashboard.showMore', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </Section>
  );
}
