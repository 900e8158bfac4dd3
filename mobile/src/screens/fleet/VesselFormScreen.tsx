import { Blank, Screen } from '../../components';
import { NoVessel } from '../../features/fleet/NoVessel';
import { VesselForm } from '../../features/fleet/VesselForm';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function VesselFormScreen({ navigation, route }: ScreenProps<'VesselForm'>) {
  const { t } = useTranslation('fleet');
  const { can } = useViewer();
  const id = route.params?.vesselId;
  const vessel = useRecord('vessels', id);

  if (vessel === undefined || (id && !vessel)) return <NoVessel loading={vessel === undefined} />;
  if (can(vessel ? 'edit' : 'create', 'vessels', { id })) {
    return <VesselForm vessel={vessel} onSaved={() => navigation.goBack()} />;
  }
  return (
    <Screen title={t(vessel ? 'editVessel' : 'addVessel')}>
      <Blank
        icon="lock-closed-outline"
        title={t('form.notPermitted')}
        message={t('form.notPermittedHint')}
      />
    </Screen>
  );
}
