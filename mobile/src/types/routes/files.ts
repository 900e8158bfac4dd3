export type FilesParams = Record<never, never>;
