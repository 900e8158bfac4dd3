import type { AreaView } from '../../types/area';

export const documentsArea: AreaView | undefined = undefined;
