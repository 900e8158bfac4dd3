import type { AreaView } from '../../types/area';

export const safetyArea: AreaView | undefined = undefined;
