import type { Vessel } from '@sternlight/domain';
import type { ReactNode } from 'react';
import { Blank, FormGate, Screen } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';

interface Props {
  title: string;
  vesselId: string;
  children: (vessel: Vessel) => ReactNode;
}

/** Opens a form for readings to those who may record them, on a vessel that has engines. */
export function ReadingsGate({ title, vesselId, children }: Props) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const { can } = useViewer();
  const addEngine = can('edit', 'vessels', { id: vesselId }, ['engines']) && {
    label: t('form.addEngine'),
    onPress: () => navigation.navigate('VesselForm', { vesselId }),
  };
  const none = (
    <Screen title={title}>
      <Blank
        icon="speedometer-outline"
        title={t('hours.noEngines')}
        message={t('hours.noEnginesHint')}
        action={addEngine}
      />
    </Screen>
  );
  return (
    <FormGate
      title={title}
      record={useVessel(vesselId)}
      allowed={() => can('create', 'engineHoursReadings', { vesselId })}
    >
      {(vessel) => (vessel.engines.length > 0 ? children(vessel) : none)}
    </FormGate>
  );
}
