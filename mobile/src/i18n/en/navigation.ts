export const navigation = {
  appName: 'Sternlight',
} as const;
