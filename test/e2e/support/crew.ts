import { accountsOn } from '../../support/accounts.ts';
import { crewedVessel, pull } from '../../support/sync.ts';
import { test as base } from './fixtures.ts';
import { signIn } from './signIn.ts';

export { expect } from '@playwright/test';
export { goOffline, goOnline } from './network.ts';

export const test = base.extend({
  /** `signUp()` and `join(manager, person)` over HTTP. What they give works with `put` and `seenBy`. */
  accounts: ({ server, mailbox }, provide) => provide(accountsOn(server, mailbox)),

  /** A new organisation: `vesselId` of Halcyon, and `manager`, `dpa`, `master`, `engineer`, `crew`. */
  fleet: async ({ accounts }, provide) => {
    const fleet = await crewedVessel(accounts);
    // Until someone aboard has synced, the shore sees a silent vessel.
    await pull(fleet.master);
    await provide(fleet);
  },

  /** `pageAs(user, path, contextOptions)` opens the app on a device of their own, signed in. */
  pageAs: ({ newDevice }, provide) =>
    provide(async (user, path = '/fleet', options = {}) => {
      const page = await newDevice(options);
      await signIn(page, user, path);
      return page;
    }),
});
