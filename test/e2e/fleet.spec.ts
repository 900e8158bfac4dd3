import { randomUUID } from 'node:crypto';
import { put, seenBy } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { signIn } from './support/signIn.ts';
import { addVessel, button, nameField, shown, vesselCard } from './support/vessels.ts';

const OVERDUE = { title: 'Bilge pump test', intervalDays: 30, lastDoneAt: '2020-01-01' };

test('check 1: a new user creates an organisation and adds a vessel, which is green', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an organisation' }).click();
  await page.getByLabel('Organisation name').fill('Northstar Yachting');
  await page.getByLabel('Your name').fill('Marta Quist');
  await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill(randomUUID());
  await button(page, 'Create organisation').click();

  await expect(shown(page, 'No vessels yet')).toBeVisible();
  await addVessel(page, 'Halcyon');
  await expect(vesselCard(page, 'Halcyon')).toContainText('All clear');
  await expect(shown(page, '1 vessel · Nothing due')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Getting started' })).toBeVisible();
});

test("the manager's overview turns red untouched, and sorts by area", async ({ fleet, pageAs }) => {
  const { manager, engineer, vesselId } = fleet;
  await put(manager, 'vessels', { name: 'Albatross', type: 'yacht', flag: 'KY' });
  const page = await pageAs(manager, '/fleet', { viewport: { width: 1280, height: 900 } });
  await expect(vesselCard(page, 'Halcyon')).toContainText('All clear');

  await put(engineer, 'maintenanceTasks', { ...OVERDUE, vesselId });
  await expect(vesselCard(page, 'Halcyon')).toContainText('1 overdue');

  const top = async (name) => (await vesselCard(page, name).boundingBox()).y;
  const halcyonLeads = async () => (await top('Halcyon')) < (await top('Albatross'));
  expect(await halcyonLeads()).toBe(false);
  await button(page, 'Sort by Maint.').click();
  await expect.poll(halcyonLeads).toBe(true);
});

test('a form keeps what was typed through a sync, and does not undo what arrived', async ({
  fleet,
  pageAs,
}) => {
  const { manager, master, vesselId } = fleet;
  const page = await pageAs(master);
  await vesselCard(page, 'Halcyon').click();
  await button(page, 'Edit vessel').click();
  await page.getByLabel('IMO number').fill('9811000');

  await put(manager, 'vessels', { name: 'Halcyon II' }, { id: vesselId });
  await expect(page.getByText('Halcyon II').first()).toBeAttached();
  await expect(page.getByLabel('IMO number')).toHaveValue('9811000');
  await expect(page.getByLabel('IMO number')).toBeFocused();
  await expect(nameField(page)).toHaveValue('Halcyon');

  await button(page, 'Save').click();
  await expect
    .poll(() => seenBy(manager, 'vessels'))
    .toMatchObject([{ name: 'Halcyon II', imo: '9811000' }]);
});

test('signing out ends the session on the server too', async ({ accounts, pageAs }) => {
  const manager = await accounts.signUp();
  const sessions = async () => (await manager.get('/sessions')).body;
  const page = await pageAs(manager, '/more');
  expect(await sessions()).toHaveLength(2);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(sessions).toHaveLength(1);
});

test('a list that waits for the first download shows how far it is, or why it has stopped', async ({
  fleet,
  page,
}) => {
  await put(fleet.engineer, 'maintenanceTasks', { vesselId: fleet.vesselId, ...OVERDUE });
  const held = [];
  await page.route('**/sync/pull?*', async (route) => {
    if (new URL(route.request().url()).searchParams.get('since')) return held.push(route);
    const first = await (await route.fetch()).json();
    await route.fulfill({ json: { ...first, more: true, progress: 0.4 } });
  });
  await signIn(page, fleet.engineer, `/fleet/vessels/${fleet.vesselId}/maintenance`);

  const bar = page.getByRole('progressbar', { name: 'Downloading your records' });
  await expect(page.getByRole('heading', { name: 'Maintenance' })).toBeVisible();
  await expect(bar).toHaveAttribute('aria-valuenow', '40');
  await expect.poll(() => held.length).toBe(1);
  await held[0].abort();
  await expect(shown(page, /Connect to finish downloading/)).toBeVisible();
  await expect(page.getByText(OVERDUE.title)).toHaveCount(0);

  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, OVERDUE.title)).toBeVisible();
  await expect(bar).toHaveCount(0);
});
