export const drillsKinds = {};
