import { useRecord } from '../../hooks/useRecords';

export const useVesselName = (vesselId: string | undefined) => useRecord('vessels', vesselId)?.name;
