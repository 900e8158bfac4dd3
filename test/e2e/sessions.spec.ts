import { put, seenBy } from '../support/sync.ts';
import { expect, goOffline, goOnline, test } from './support/crew.ts';
import { enterPassword, expectFleet, expectText, fillIn, press } from './support/entrance.ts';

const vesselNames = async (user) => (await seenBy(user, 'vessels')).map(({ name }) => name);

/** From Fleet, leaves the Master offline with one unsent change for each name. */
async function renameOffline(page, ...names) {
  await press(page, /Halcyon/);
  await goOffline(page);
  for (const name of names) {
    await press(page, 'Edit vessel');
    await fillIn(page, { Name: name });
    await press(page, 'Save');
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
}

test('signing out offline keeps unsent work for its author, and for nobody else', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.master);
  const signOut = async () => {
    await page.getByRole('tab', { name: /More/ }).click();
    await press(page, 'Sign out');
    await press(page.getByRole('dialog'), 'Sign out');
    await press(page, 'Sign in');
  };
  await renameOffline(page, 'Petrel');
  await signOut();
  await goOnline(page);
  await expect.poll(async () => (await fleet.master.get('/sessions')).body).toHaveLength(1);

  await enterPassword(page, fleet.dpa);
  await expectText(page, 'Halcyon');
  await signOut();
  expect(await vesselNames(fleet.manager)).toEqual(['Halcyon']);

  await enterPassword(page, fleet.master);
  await expectText(page, 'Petrel');
  await expect.poll(() => vesselNames(fleet.manager)).toEqual(['Petrel']);
});

test('a device that is signed out from another says so, and sends its work after a sign-in', async ({
  page,
  fleet,
  pageAs,
}) => {
  await page.goto('/sign-in');
  await enterPassword(page, fleet.master);
  await renameOffline(page, 'Petrel');

  const ashore = await pageAs(fleet.master, '/more/account');
  await press(ashore, /Sign out Browser/);
  await press(ashore, 'Sign out this device');
  await expectText(ashore, 'is signed out');

  await goOnline(page);
  await expectText(page, 'You were signed out');
  expect(await vesselNames(fleet.manager)).toEqual(['Halcyon']);
  await press(page, 'Sign in');
  await enterPassword(page, fleet.master);
  await expectFleet(page);
  await expect.poll(() => vesselNames(fleet.manager)).toEqual(['Petrel']);
});

test('the fleet manager accepts some of a deactivated Master’s work, and declines the rest', async ({
  fleet,
  pageAs,
}) => {
  const aboard = await pageAs(fleet.master);
  await renameOffline(aboard, 'Petrel', 'Good riddance');
  await put(fleet.manager, 'members', { active: false }, { id: fleet.master.member.id });
  await goOnline(aboard);
  await expectText(aboard, 'Your access has ended');
  await expect.poll(async () => (await fleet.manager.get('/sync/hand-ins')).body).toHaveLength(2);

  const page = await pageAs(fleet.manager, '/more/members');
  await expectText(page, 'handed in 2 changes');
  await press(page, 'Review');
  await expectText(page, 'Good riddance');
  expect(await vesselNames(fleet.manager)).toEqual(['Halcyon']);
  await page.getByRole('button', { name: 'Accept', exact: true }).first().click();
  await expectText(page, '1 change accepted');
  await press(page, 'Decline');
  await press(page.getByRole('dialog'), 'Decline');
  await expectText(page, 'Nothing to review');
  expect(await vesselNames(fleet.manager)).toEqual(['Petrel']);
});
