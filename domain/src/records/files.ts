export const filesKinds = {};
