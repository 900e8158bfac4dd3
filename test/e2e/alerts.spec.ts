import { formatDate } from '@sternlight/domain';
import { flares, inDays, medicalOf } from '../support/registers.ts';
import { CATAMARAN, put } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';

const AMBER = 'rgb(180, 83, 9)';
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const row = (page, name) => page.getByRole('button', { name });
const dayOf = (days) => formatDate(inDays(days), 'EEE d MMM yyyy');

test('check 8: a certificate expiring in 30 days is amber, and its reminders are scheduled', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.crew, `/fleet/vessels/${fleet.vesselId}/certificates`);
  await row(page, 'Add certificate').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('ENG1');
  await page.getByRole('radio', { name: 'Medical' }).click();
  await page.getByRole('textbox', { name: 'Issue date' }).fill(formatDate(inDays(-700)));
  await page.getByRole('textbox', { name: 'Expiry date' }).fill(formatDate(inDays(30)));
  await row(page, 'Save').click();

  await expect(shown(page, 'Expires in 30 days')).toHaveCSS('color', AMBER);
  await row(page, /ENG1/).click();
  for (const day of ['Today', dayOf(23), dayOf(30)]) await expect(shown(page, day)).toBeVisible();
  await expect(page.locator('a[href^="/alerts"]')).toContainText('1');
});

test('lead times chosen on one device show on an item on another', async ({ fleet, pageAs }) => {
  const { engineer, vesselId } = fleet;
  const id = await put(engineer, 'safetyItems', flares(vesselId, { expiresAt: inDays(70) }));
  const item = await pageAs(engineer, `/fleet/safety-items/${id}`);
  await expect(shown(item, dayOf(63))).toBeVisible();

  const settings = await pageAs(engineer, '/more/settings');
  await row(settings, /Lead times/).click();
  await settings.getByRole('switch', { name: '60 days before' }).click();
  await settings.getByRole('switch', { name: '7 days before' }).click();

  await expect(shown(item, dayOf(10))).toBeVisible();
  await expect(shown(item, dayOf(63))).toBeHidden();
});

test('a DPA narrows the fleet’s alerts by vessel, kind and name, and opens one', async ({
  fleet,
  pageAs,
}) => {
  const { manager, crew, vesselId } = fleet;
  const petrel = await put(manager, 'vessels', { ...CATAMARAN, name: 'Petrel' });
  await put(manager, 'members', { vesselIds: [vesselId, petrel] }, { id: crew.member.id });
  await put(crew, 'certificates', medicalOf(crew));
  await put(manager, 'safetyItems', flares(vesselId));
  await put(manager, 'safetyItems', flares(petrel, { name: 'Liferaft', expiresAt: inDays(3) }));

  const page = await pageAs(fleet.dpa, '/alerts', { viewport: { width: 1280, height: 800 } });
  const alerts = row(page, /Pyrotechnics|Liferaft|ENG1/);
  await expect(alerts).toHaveText([/Pyrotechnics/, /Liferaft/, /ENG1/]);

  await row(page, 'Vessel, All vessels').click();
  await page.getByRole('radio', { name: 'Petrel' }).click();
  await expect(alerts).toHaveCount(2);
  await page.getByRole('radio', { name: 'Safety' }).click();
  await expect(alerts).toHaveText([/Liferaft/]);
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByPlaceholder('Search').fill('олена');
  await expect(alerts).toHaveText([/ENG1/]);
  await alerts.click();
  await expect(page).toHaveURL(/\/alerts\/certificates\//);
});
