export const safetyKinds = {};
