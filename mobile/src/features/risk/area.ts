import type { AreaView } from '../../types/area';

export const riskArea: AreaView | undefined = undefined;
