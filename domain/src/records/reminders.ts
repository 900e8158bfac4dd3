export const remindersKinds = {};
