import { expect, test } from './support/crew.ts';
import {
  enterPassword,
  expectFleet,
  expectText,
  fillIn,
  newAddress,
  press,
} from './support/entrance.ts';

async function askForMagicLink(page, email) {
  await page.goto('/sign-in');
  await fillIn(page, { Email: email });
  await press(page, 'Email me a magic link');
  await press(page, 'Send magic link');
  await expectText(page, 'Check your email');
}

test('a newcomer creates an organisation, stays signed in, and confirms by the mailed code', async ({
  page,
  mailbox,
}) => {
  const email = newAddress();
  await page.goto('/');
  await press(page, /Create an organisation/);
  await fillIn(page, { 'Organisation name': 'Northstar', 'Your name': 'Marta Quist' });
  await fillIn(page, { Email: 'marta', Password: 'short' });
  await press(page, 'Create organisation');
  await expectText(page, 'Enter a valid email address.');
  await expectText(page, 'Use at least 8 characters.');
  await fillIn(page, { Email: email, Password: 'a long password' });
  await page.keyboard.press('Enter');
  await expectFleet(page);

  await page.goto('/more/account');
  await press(page, 'Enter code');
  await fillIn(page, { 'Code from the email': (await mailbox.next(email, /Confirm/)).code });
  await press(page, 'Confirm');
  await expectText(page, /^Confirmed$/);
});

test('a wrong password is refused, and the right one leads to the link that was opened', async ({
  page,
  fleet,
}) => {
  await page.goto(`/fleet/vessels/${fleet.vesselId}`);
  await press(page, 'Sign in');
  await expect(page.locator('form [autocomplete=username]')).toBeVisible();
  await expect(page.locator('form [autocomplete=current-password]')).toBeVisible();
  await enterPassword(page, { ...fleet.crew, password: 'not the password' });
  await expectText(page, 'The email address or the password is wrong.');
  await enterPassword(page, fleet.crew);
  await expect(page.getByRole('heading', { name: 'Halcyon' })).toBeVisible();
});

test('a magic link signs in once, and then offers a new one', async ({
  page,
  fleet,
  mailbox,
  newDevice,
}) => {
  await askForMagicLink(page, fleet.crew.email);
  const { link } = await mailbox.next(fleet.crew.email, /Sign in/);
  await page.goto(link);
  await expectFleet(page);
  await expect(page).not.toHaveURL(/token/);

  const other = await newDevice();
  await other.goto(link);
  await press(other, 'Ask for a new link');
  await expect(other.getByRole('button', { name: 'Send magic link' })).toBeVisible();
});

test('a typed code reclaims an unconfirmed account, which then sets a password', async ({
  page,
  accounts,
  mailbox,
  pageAs,
}) => {
  const { email } = await accounts.signUp();
  await askForMagicLink(page, email);
  await page.reload();
  await fillIn(page, { 'Code from the email': (await mailbox.next(email, /Sign in/)).code });
  await press(page, 'Sign in');
  await expectText(page, 'its earlier password no longer works');
  await expectText(page, 'No vessels yet');
  await press(page, 'Set a password');
  await fillIn(page, { 'New password': 'mine alone now' });
  await press(page, 'Save');
  await expectText(page, 'Password saved');
  await expectFleet(await pageAs({ email, password: 'mine alone now' }));
});

test('a magic link to an unknown address leads to create or join, already confirmed', async ({
  page,
  mailbox,
}) => {
  const email = newAddress();
  await askForMagicLink(page, email);
  await page.goto((await mailbox.next(email)).link);
  await expectText(page, 'does not belong to an organisation yet');
  await press(page, /Create an organisation/);
  await fillIn(page, {
    'Organisation name': 'Tern',
    'Your name': 'Jon',
    Password: 'a long password',
  });
  await press(page, 'Create organisation');
  await expectFleet(page);
  await page.goto('/more/account');
  await expectText(page, email);
  await expectText(page, /^Confirmed$/);
});

test('someone else’s link asks before it takes the place of whoever is signed in', async ({
  page,
  fleet,
  mailbox,
  pageAs,
}) => {
  const managers = await pageAs(fleet.manager);
  const sessions = async () => (await fleet.manager.get('/sessions')).body;
  await askForMagicLink(page, fleet.crew.email);
  const { link } = await mailbox.next(fleet.crew.email, /Sign in/);
  await managers.goto(link);
  await expectText(managers, `You are signed in as ${fleet.manager.member.displayName}`);
  await press(managers, 'Stay signed in');
  await expectFleet(managers);
  expect(await sessions()).toHaveLength(2);

  const secondTab = await managers.context().newPage();
  await secondTab.goto(link);
  await press(secondTab, 'Sign in with this link');
  await expectFleet(secondTab);
  await managers.setViewportSize({ width: 1280, height: 800 });
  await expectText(managers, fleet.crew.member.displayName);
  expect(await sessions()).toHaveLength(1);
});

test('a password is reset by its link, which signs the other devices out', async ({
  page,
  fleet,
  mailbox,
  pageAs,
}) => {
  const { email } = fleet.master;
  const lost = await pageAs(fleet.master);
  await expectFleet(lost);
  await page.goto('/sign-in');
  await fillIn(page, { Email: email });
  await press(page, 'Forgot password?');
  await press(page, 'Send reset email');
  await page.goto((await mailbox.next(email, /Reset/)).link);
  await fillIn(page, { 'New password': 'a fresh password' });
  await press(page, 'Save and sign in');
  await expectFleet(page);

  await lost.reload();
  await expectText(lost, 'You were signed out');
  await press(lost, 'Sign in');
  await enterPassword(lost, { email, password: 'a fresh password' });
  await expectFleet(lost);
});

test('a confirmation link opened while signed out counts once its owner signs in', async ({
  page,
  accounts,
  mailbox,
}) => {
  const marta = await accounts.signUp();
  await page.goto((await mailbox.next(marta.email, /Confirm/)).link);
  await expectText(page, 'to show that this account is yours');
  await enterPassword(page, marta);
  await expectFleet(page);
  await expect.poll(async () => (await marta.get('/auth/account')).body.confirmed).toBe(true);
});

test('changing a password takes the current one', async ({ accounts, pageAs }) => {
  const marta = await accounts.signUp();
  const page = await pageAs(marta, '/more/account');
  await press(page, 'Change password');
  await fillIn(page, { 'Current password': 'a wrong guess', 'New password': 'a fresh password' });
  await press(page, 'Save');
  await expectText(page, 'This is not your current password.');
  await fillIn(page, { 'Current password': marta.password });
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await expectFleet(await pageAs({ ...marta, password: 'a fresh password' }));
});
