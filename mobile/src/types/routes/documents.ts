import type { DocumentCategory } from '@sternlight/domain';

export type DocumentsParams = {
  Documents: undefined;
  VesselDocuments: { vesselId: string };
  DocumentFolder: { category: DocumentCategory; vesselId?: string };
  Document: { documentId: string };
  AddDocument: { category?: DocumentCategory; vesselId?: string } | undefined;
  EditDocument: { documentId: string };
  ReviseDocument: { documentId: string };
};
