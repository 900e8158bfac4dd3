import type { DocumentsParams } from '../../types/routes/documents';
import { defineRoutes } from '../defineRoutes';

export const documentsRoutes = defineRoutes<keyof DocumentsParams>(
  () => import('../../screens/documents'),
  {
    Documents: 'documents',
    VesselDocuments: 'vessels/:vesselId/documents',
    DocumentFolder: 'folders/:category',
    Document: 'document/:documentId',
    AddDocument: 'upload',
    EditDocument: 'document/:documentId/edit',
    ReviseDocument: 'document/:documentId/revise',
  },
);
