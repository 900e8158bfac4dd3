export const logbookKinds = {};
