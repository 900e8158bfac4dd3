export const documentsKinds = {};
