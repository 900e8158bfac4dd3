import type { AreaView } from '../../types/area';

export const certificatesArea: AreaView | undefined = undefined;
