export const certificatesKinds = {};
