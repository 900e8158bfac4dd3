import { FormGate } from '../../components';
import { VesselForm } from '../../features/fleet/VesselForm';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function VesselFormScreen({ navigation, route }: ScreenProps<'VesselForm'>) {
  const { t } = useTranslation('fleet');
  const { can } = useViewer();
  const id = route.params?.vesselId;
  const vessel = useVessel(id);
  return (
    <FormGate
      title={t(id ? 'editVessel' : 'addVessel')}
      record={id ? vessel : {}}
      allowed={() => can(id ? 'edit' : 'create', 'vessels', { id })}
    >
      {() => <VesselForm vessel={vessel ?? null} onSaved={() => navigation.goBack()} />}
    </FormGate>
  );
}
