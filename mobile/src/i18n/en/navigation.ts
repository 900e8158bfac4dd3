export const navigation = {
  pageTitle: '{{title}} · Sternlight',
  loading: 'Loading',
  tabs: { Fleet: 'Fleet', Alerts: 'Alerts', Rest: 'Rest', Documents: 'Documents', More: 'More' },
  newVersion: {
    title: 'A new version is ready',
    message: 'Save any open form first.',
    reload: 'Reload',
  },
  startFailed: {
    title: 'Sternlight could not open its records',
    message:
      'Nothing has been deleted. Check that this device has free space, and that a browser is not in private mode.',
    retry: 'Try again',
  },
} as const;
