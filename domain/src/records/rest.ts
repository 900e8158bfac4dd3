export const restKinds = {};
