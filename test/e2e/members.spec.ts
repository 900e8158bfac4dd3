import { CATAMARAN, put, seenBy } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { expectText, fillIn, newAddress, press } from './support/entrance.ts';

test('an engineer is invited by mail, joins by the link, and appears in the list', async ({
  page,
  fleet,
  mailbox,
  pageAs,
}) => {
  const email = newAddress();
  const office = await pageAs(fleet.manager, '/more/members');
  await press(office, 'Invite');
  await fillIn(office, { Email: email, Rank: 'Third engineer' });
  await office.getByRole('radio', { name: 'Engineer' }).click();
  await press(office, 'Send invite');
  await expect(office.getByRole('button', { name: email })).toContainText('Invited');

  await page.goto((await mailbox.next(email)).link);
  await expectText(page, 'Northstar Yachting');
  await expectText(page, /^Engineer$/);
  await fillIn(page, { 'Your name': 'Aino Berg', Password: 'a long password' });
  await press(page, 'Join');
  await expectText(page, 'Halcyon');
  await expect(office.getByRole('button', { name: 'Aino Berg' })).toContainText('Third engineer');
  await expect(office.getByRole('button', { name: email })).toBeHidden();
});

test('resending an invite replaces its link, and revoking it ends that too', async ({
  page,
  accounts,
  mailbox,
  pageAs,
}) => {
  const email = newAddress();
  const manager = await accounts.signUp();
  await manager.post('/invites', { email, role: 'dpa' });
  const first = await mailbox.next(email);
  const office = await pageAs(manager, '/more/members');
  await press(office, new RegExp(email));
  await press(office, 'Resend invite');
  await expectText(office, 'Invite sent');
  const second = await mailbox.next(email);
  await page.goto(first.link);
  await expect(page.getByRole('alert')).toContainText('expired');
  await page.goto(second.link);
  await expectText(page, 'Northstar Yachting');

  await press(office, new RegExp(email));
  await press(office, 'Revoke invite');
  await press(office, 'Revoke');
  await expectText(office, 'Invite revoked');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('expired');
});

test('a member is found in the table, edited, deactivated and reactivated', async ({
  fleet,
  pageAs,
}) => {
  const { manager, crew } = fleet;
  const petrel = await put(manager, 'vessels', { ...CATAMARAN, name: 'Petrel' });
  const stored = async () =>
    (await seenBy(manager, 'members')).find(({ id }) => id === crew.member.id);
  const page = await pageAs(manager, '/more/members', { viewport: { width: 1280, height: 900 } });
  await page.getByPlaceholder('Search names').fill(crew.email);
  await expect(page.getByText(fleet.dpa.member.displayName)).toBeHidden();
  await page.getByText(crew.email).click();
  await press(page, 'Edit member');
  await fillIn(page, { Name: 'Aino Berg', Rank: 'Oiler' });
  await page.getByRole('radio', { name: 'Engineer' }).click();
  for (const name of ['Halcyon', 'Petrel']) await page.getByRole('checkbox', { name }).click();
  for (const name of ['May make log entries', 'Watchkeeper'])
    await page.getByRole('switch', { name }).click();
  await press(page, 'Save');
  await expect.poll(stored).toMatchObject({
    displayName: 'Aino Berg',
    role: 'engineer',
    rank: 'Oiler',
    vesselIds: [petrel],
    canLog: true,
    watchkeeper: true,
  });

  await press(page, 'Deactivate');
  await press(page, 'Deactivate member');
  await expect.poll(stored).toMatchObject({ active: false });
  await press(page, 'Reactivate');
  await press(page, 'Reactivate member');
  await expect.poll(stored).toMatchObject({ active: true });
});

test('the last fleet manager can step down only once there is another', async ({
  fleet,
  pageAs,
}) => {
  const { manager, dpa } = fleet;
  const refusal = 'Make someone else a fleet manager first.';
  const page = await pageAs(manager, `/more/members/${manager.member.id}`);
  await expectText(page, refusal);
  await expect(page.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  await press(page, 'Edit member');
  await page.getByRole('radio', { name: 'Master' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(refusal);

  await put(manager, 'members', { role: 'fleet_manager' }, { id: dpa.member.id });
  await expect(page.getByRole('button', { name: 'Deactivate', includeHidden: true })).toBeEnabled();
  await press(page, 'Save');
  await press(page, 'Change my role');
  await expect.poll(async () => (await manager.get('/invites')).status).toBe(403);
});
