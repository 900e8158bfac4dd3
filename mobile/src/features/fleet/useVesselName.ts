import { useVessel } from '../../hooks/useVessel';

export const useVesselName = (vesselId: string | undefined) => useVessel(vesselId)?.name;
