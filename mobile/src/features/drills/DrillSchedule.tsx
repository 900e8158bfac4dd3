import { useNavigation } from '@react-navigation/native';
import { formatDate, solasDrillsLacking } from '@sternlight/domain';
import { Blank, Button, Pill, RecordCard, Stack, VerdictPill } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { drillIcon } from './look';
import type { DrillStanding } from './queries';

interface Props {
  vesselId: string;
  standings: readonly DrillStanding[];
}

/** Each drill type with when it is due, and the offer of whatever the SOLAS set would add. */
export function DrillSchedule({ vesselId, standings }: Props) {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const mayAdd = useViewer().can('create', 'drillTypes', { vesselId });
  const shown = useInStages(standings, 6);
  const lacking = solasDrillsLacking(standings.map(({ type }) => type));
  const addSet = mayAdd &&
    lacking.length > 0 && {
      label: t('solas.add'),
      onPress: () => navigation.navigate('SolasSet', { vesselId }),
    };

  if (standings.length === 0) {
    const message = t(mayAdd ? 'empty.hint' : 'empty.readerHint');
    return (
      <Blank icon="megaphone-outline" title={t('empty.title')} message={message} action={addSet} />
    );
  }
  return (
    <Stack>
      {shown.map(({ type, last, nextDueAt, missed, ...verdict }) => (
        <RecordCard
          key={type.id}
          icon={drillIcon(type)}
          title={type.name}
          subtitle={inOneLine(
            t('every', { count: type.intervalDays }),
            t('next', { date: formatDate(nextDueAt) }),
          )}
          pill={
            <>
              <VerdictPill verdict={verdict} />
              {last && missed.length > 0 && (
                <Pill icon="people" label={t('missed.count', { count: missed.length })} />
              )}
            </>
          }
          onPress={() => navigation.navigate('DrillType', { drillTypeId: type.id })}
        />
      ))}
      {addSet && <Button variant="secondary" icon="add" {...addSet} />}
    </Stack>
  );
}
