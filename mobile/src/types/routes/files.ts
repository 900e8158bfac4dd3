export type FilesParams = {
  /** `fileId` is the id of the attachment or document that owns the file. */
  File: { fileId: string };
  Storage: undefined;
};
