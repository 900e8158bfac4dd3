import type { DocumentsParams } from '../../types/routes/documents';
import { defineRoutes } from '../defineRoutes';

export const documentsRoutes = defineRoutes<keyof DocumentsParams>(
  () => import('../../screens/documents'),
  {},
);
