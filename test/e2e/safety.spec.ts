import { flares, inDays } from '../support/registers.ts';
import { put, seenBy } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { chooseFile, textbox } from './support/controls.ts';
import { button, shown } from './support/vessels.ts';

test('an engineer logs a fault with a photo, the Master sees both and closes it', async ({
  fleet,
  pageAs,
}) => {
  const vessel = `/fleet/vessels/${fleet.vesselId}`;
  const engineer = await pageAs(fleet.engineer, `${vessel}/safety`);
  await expect(shown(engineer, 'No safety equipment yet')).toBeVisible();
  await button(engineer, 'Add item').click();
  await button(engineer, /^Common equipment/).click();
  await engineer.getByRole('radio', { name: /^Fire extinguisher/ }).click();
  await textbox(engineer, 'Location').fill('Galley');
  await textbox(engineer, 'Last serviced').fill(inDays(-10));
  await button(engineer, 'Save').click();
  await button(engineer, /Fire extinguisher.*In date/).click();
  await expect(shown(engineer, 'Service history')).toBeVisible();

  await button(engineer, 'Log fault').click();
  await textbox(engineer, 'Description').fill('Gauge in the red');
  await engineer.getByRole('radio', { name: 'High' }).click();
  await chooseFile(engineer, 'Photo library', 'mobile/assets/icon.png');
  await expect(button(engineer, /^Remove /)).toBeVisible();
  await button(engineer, 'Save').click();
  await expect(shown(engineer, 'Open · high')).toBeVisible();
  await expect
    .poll(() => seenBy(fleet.master, 'attachments'))
    .toMatchObject([{ parentTable: 'faultLogs', fileKey: expect.any(String) }]);

  const master = await pageAs(fleet.master, vessel);
  await button(master, /Fire extinguisher · Galley.*High-severity fault/).click();
  await expect(button(master, /^Open .*jpg/).locator('img')).toBeVisible();
  await button(master, 'Close fault').click();
  await expect(textbox(master, 'Resolution')).toBeVisible();
  await button(master, 'Close fault').click();
  await expect(shown(master, 'Say how the fault was put right.')).toBeVisible();
  await textbox(master, 'Resolution').fill('Recharged ashore');
  await button(master, 'Close fault').click();
  await expect(shown(engineer, /^Closed$/)).toBeVisible();
  await expect(shown(engineer, /^In date$/)).toBeVisible();
});

test('the register is in order of urgency, and narrows by category and location together', async ({
  fleet,
  pageAs,
}) => {
  const add = (name, category, location, days) =>
    put(
      fleet.engineer,
      'safetyItems',
      flares(fleet.vesselId, { name, category, location, expiresAt: inDays(days) }),
    );
  await add('Blanket', 'Fire', 'Galley', 400);
  await add('Extinguisher', 'Fire', 'Bridge', 20);
  await add('Rockets', 'Signals', 'Bridge', -5);
  const page = await pageAs(fleet.crew, `/fleet/vessels/${fleet.vesselId}/safety`);
  const items = button(page, /Expiry/);
  await expect(items).toContainText(['Rockets', 'Extinguisher', 'Blanket']);
  await expect(button(page, /Add item|Log fault/)).toHaveCount(0);

  await page.getByRole('radio', { name: 'Fire' }).click();
  await button(page, 'Location, All locations').click();
  await page.getByRole('radio', { name: 'Bridge' }).click();
  await expect(items).toHaveText([/Extinguisher/]);
});
