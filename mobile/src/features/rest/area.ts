import type { AreaView } from '../../types/area';

export const restArea: AreaView | undefined = undefined;
