import { useNavigation } from '@react-navigation/native';
import type { Concern } from '@sternlight/domain/inspection';
import { memo } from 'react';
import { LevelPill, RecordCard } from '../../components';
import { FindingRow } from '../fleet/FindingRow';
import { describeConcern } from './describeConcern';

/** One thing that an inspector would find. It opens where it can be put right. */
export const ConcernRow = memo(function ConcernRow({
  concern,
  vesselId,
}: {
  concern: Concern;
  vesselId: string;
}) {
  const navigation = useNavigation();
  if (concern.code === 'finding') {
    const finding = { ...concern.finding, vesselIds: [vesselId] };
    return <FindingRow finding={finding} place={concern.equipment} />;
  }
  const { flaw, fix, ...words } = describeConcern(concern);
  return (
    <RecordCard
      {...words}
      tone={concern.level}
      pill={<LevelPill level={concern.level} label={flaw} />}
      onPress={() => fix(navigation, vesselId)}
    />
  );
});
