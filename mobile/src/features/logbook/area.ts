import type { AreaView } from '../../types/area';

export const logbookArea: AreaView | undefined = undefined;
