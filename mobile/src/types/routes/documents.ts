export type DocumentsParams = Record<never, never>;
