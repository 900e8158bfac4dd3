export type LogbookParams = Record<never, never>;
