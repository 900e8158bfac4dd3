import type { DeviceNotifier } from './types';

const nothing = () => Promise.resolve();

/** A closed page can be woken only through a push vendor, so a browser relies on the mail digest. */
export const notifier: DeviceNotifier = {
  schedule: nothing,
  cancel: nothing,
  permission: () => Promise.resolve('unavailable'),
  askPermission: nothing,
  onTap: () => () => undefined,
};
