import type { Vessel } from '@sternlight/domain';
import type { ReactNode } from 'react';
import { Blank, NoRecord, Screen } from '../../components';
import { useVessel } from '../../hooks/useVessel';
import { useTranslation } from '../../i18n';
import { useMayInspect } from './access';

interface Props {
  title: string;
  vesselId: string;
  children: (vessel: Vessel) => ReactNode;
}

/** Anyone can open a screen by its URL, and crew would be shown half a picture as the whole. */
export function InspectionGate({ title, vesselId, children }: Props) {
  const { t } = useTranslation('inspection');
  const vessel = useVessel(vesselId);
  const allowed = useMayInspect(vesselId);
  if (vessel && allowed) return children(vessel);
  return (
    <Screen title={title}>
      {vessel ? (
        <Blank icon="lock-closed-outline" title={t('restricted')} message={t('restrictedHint')} />
      ) : (
        <NoRecord loading={vessel === undefined} />
      )}
    </Screen>
  );
}
