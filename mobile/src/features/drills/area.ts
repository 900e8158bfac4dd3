import type { AreaView } from '../../types/area';

export const drillsArea: AreaView | undefined = undefined;
