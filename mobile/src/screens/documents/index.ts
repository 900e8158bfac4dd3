export { AddDocumentScreen, EditDocumentScreen, ReviseDocumentScreen } from './formScreens';
export { DocumentScreen } from './DocumentScreen';
export { DocumentFolderScreen, DocumentsScreen, VesselDocumentsScreen } from './libraryScreens';
