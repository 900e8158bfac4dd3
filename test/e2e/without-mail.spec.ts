import { expect, test } from './support/crew.ts';
import { expectFleet, expectText, fillIn, newAddress, press } from './support/entrance.ts';

test.use({ serverSettings: { SMTP_URL: undefined } });

test('the fleet manager copies an invite’s code, and the newcomer types it in', async ({
  page,
  accounts,
  pageAs,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const office = await pageAs(await accounts.signUp(), '/more/members', { permissions });
  await press(office, 'Invite');
  await fillIn(office, { Email: newAddress() });
  await press(office, 'Send invite');
  await press(office, 'Copy code');
  await expectText(office, 'Copied');
  const code = await office.evaluate(() => navigator.clipboard.readText());
  await expectText(office, code);
  await press(office, 'Done');
  await expect(office.getByRole('heading', { name: 'Members' })).toBeVisible();

  await page.goto('/');
  await press(page, /Join with an invite/);
  await fillIn(page, { 'Invite code': 'AAAA-AAAA-AAAA' });
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('expired');
  await fillIn(page, { 'Invite code': code.toLowerCase() });
  await press(page, 'Continue');
  await fillIn(page, { 'Your name': 'Aino Berg', Password: 'a long password' });
  await press(page, 'Join');
  await expectFleet(page);
});

test('a magic link says why it cannot be sent', async ({ page }) => {
  await page.goto('/sign-in/link');
  await fillIn(page, { Email: newAddress() });
  await press(page, 'Send magic link');
  await expect(page.getByRole('alert')).toContainText('This server has no email set up');
});
