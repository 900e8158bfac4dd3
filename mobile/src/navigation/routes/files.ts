import type { FilesParams } from '../../types/routes/files';
import { defineRoutes } from '../defineRoutes';

export const filesRoutes = defineRoutes<keyof FilesParams>(() => import('../../screens/files'), {
  File: 'file/:fileId',
  Storage: 'storage',
});
