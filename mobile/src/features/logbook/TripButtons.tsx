import { useNavigation } from '@react-navigation/native';
import { mayAmend, nextPhase, type TripLog, type TripPhase } from '@sternlight/domain';
import { Button, Row, Stack, type Action } from '../../components';
import { present } from '../../components/action';
import { useLayout } from '../../hooks/useLayout';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { closeTrip } from './actions';

/** What this member would do next on a trip, the likeliest last. */
export function useNextSteps(log: TripLog): Action[] {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const { viewer, me, can } = useViewer();
  const { id: tripId, vesselId, status } = log.trip;

  if (status === 'closed') {
    const onPress = () => navigation.navigate('AddendumForm', { tripId });
    return present([mayAmend(viewer, vesselId) && { label: t('addendum.add'), onPress }]);
  }
  if (!can('create', 'logEntries', { vesselId })) return [];

  const add = (label: string, phase: TripPhase) => ({
    label,
    onPress: () => navigation.navigate('LogEntryForm', { vesselId, tripId, phase }),
  });
  const close = { label: t('close.action'), onPress: () => closeTrip(log, me.id) };
  const steps = {
    pre_trip: [add(t('entry.addPreTrip'), 'pre_trip')],
    transit: [add(t('entry.addPostTrip'), 'post_trip'), add(t('entry.add'), 'transit')],
    post_trip: [add(t('entry.add'), 'transit'), can('edit', 'trips', log.trip) && close],
  };
  return present<Action>(steps[nextPhase(log.entries)]);
}

export function TripButtons({ steps }: { steps: readonly Action[] }) {
  const { wide } = useLayout();
  return (
    <Row>
      {steps.map((step) => (
        <Stack key={step.label} grow={!wide}>
          <Button {...step} large variant={step === steps.at(-1) ? 'primary' : 'secondary'} />
        </Stack>
      ))}
    </Row>
  );
}
