export const riskKinds = {};
