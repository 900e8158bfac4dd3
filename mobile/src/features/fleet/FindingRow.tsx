import { useNavigation } from '@react-navigation/native';
import { formatDate, type AreaFinding } from '@sternlight/domain';
import { memo } from 'react';
import { Pill, RecordCard, VerdictPill } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { describeReason } from '../../utils/describeReason';
import { inOneLine } from '../../utils/inOneLine';
import { areaViews } from './areas';

/** One that only waits for a signature is not late, but a green tick would call it done. */
export const toneOf = ({ level, awaits }: AreaFinding) =>
  level === 'green' && awaits ? 'accent' : level;

export function FindingPill({ finding }: { finding: AreaFinding }) {
  if (toneOf(finding) !== 'accent') return <VerdictPill verdict={finding} />;
  return <Pill tone="accent" icon="create" label={describeReason(finding.reason)} />;
}

/** Whom and when a finding is about, which tells it from others of the same title. */
export function particularsOf(finding: AreaFinding, nameOf: (memberId: string) => string): string {
  const { area, title, memberId, date } = finding;
  const person = memberId && nameOf(memberId);
  const when = date && formatDate(date, area === 'rest' ? 'MMM yyyy' : undefined);
  return inOneLine(person !== title && person, when);
}

interface Props {
  finding: AreaFinding;
  /** Where it is: the vessel in a list that spans several, or the equipment. */
  place?: string;
}

/** One thing that is due and why. It opens where it can be put right. */
export const FindingRow = memo(function FindingRow({ finding, place }: Props) {
  const navigation = useNavigation();
  const { nameOf } = useViewer();
  const view = areaViews[finding.area];
  return (
    <RecordCard
      icon={view.icon}
      tone={toneOf(finding)}
      title={finding.title}
      subtitle={inOneLine(view.label(), particularsOf(finding, nameOf), place)}
      pill={<FindingPill finding={finding} />}
      onPress={() => view.openItem(navigation, finding)}
    />
  );
});
