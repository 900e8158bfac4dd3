import { useNavigation } from '@react-navigation/native';
import type { AreaFinding } from '@sternlight/domain';
import { RecordCard, VerdictPill } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { inOneLine } from '../../utils/inOneLine';
import { areaViews } from './areas';

interface Props {
  finding: AreaFinding;
  /** The vessel's name, in a list that spans several. */
  place?: string;
}

/** One thing that is due and why. It opens where it can be put right. */
export function FindingRow({ finding, place }: Props) {
  const navigation = useNavigation();
  const { nameOf } = useViewer();
  const view = areaViews[finding.area];
  const person = finding.memberId && nameOf(finding.memberId);
  return (
    <RecordCard
      icon={view.icon}
      tone={finding.level}
      title={finding.title}
      subtitle={inOneLine(view.label(), person !== finding.title && person, place)}
      pill={<VerdictPill verdict={finding} />}
      onPress={() => view.openItem(navigation, finding)}
    />
  );
}
