import { put, seenBy } from '../support/sync.ts';
import { expect, goOffline, goOnline, test } from './support/crew.ts';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fill = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function openTrip({ master, vesselId }) {
  const trip = { vesselId, startedAt: '2024-07-01T20:00:00Z', utcOffset: 120 };
  return `/fleet/trips/${await put(master, 'trips', trip)}`;
}

async function log(page, button, notes) {
  await press(page, button);
  await fill(page, 'Notes', notes);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
}

test('check 7: a trip logged offline reaches a second device within a minute', async ({
  fleet,
  pageAs,
}) => {
  const logbook = `/fleet/vessels/${fleet.vesselId}/logbook`;
  const [bridge, office] = [await pageAs(fleet.master, logbook), await pageAs(fleet.dpa, logbook)];
  await expect(shown(bridge, 'Halcyon')).toBeVisible();
  await goOffline(bridge);

  await press(bridge, 'New trip');
  await fill(bridge, 'From', 'Valletta');
  await fill(bridge, 'To', 'Syracuse');
  await press(bridge, 'Start trip');
  await log(bridge, 'Add pre-trip entry', 'Steering tested');
  await log(bridge, 'Add entry', 'Cleared the breakwater');
  await bridge.reload();
  await expect(shown(bridge, 'Cleared the breakwater')).toBeVisible();
  expect(await seenBy(fleet.dpa, 'trips')).toEqual([]);

  await goOnline(bridge);
  await expect(office.getByText('2 entries')).toBeVisible({ timeout: 60_000 });
  await shown(office, 'Valletta to Syracuse').click();
  await expect(shown(office, 'Steering tested')).toBeVisible();
  await expect(shown(office, 'Cleared the breakwater')).toBeVisible();
});

test('each entry takes the device’s position afresh, and the trip exports as a PDF', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.master, await openTrip(fleet), { permissions: ['geolocation'] });
  for (const [button, longitude, position] of [
    ['Add pre-trip entry', 0.5, "60°00.0'N 000°30.0'E"],
    ['Add entry', -0.5, "60°00.0'N 000°30.0'W"],
  ]) {
    await page.context().setGeolocation({ latitude: 60, longitude, accuracy: 5 });
    await press(page, button);
    await press(page, 'Use device position');
    await expect(page.getByText('accurate to about 5 m')).toBeVisible();
    await press(page, 'Save');
    await expect(shown(page, position)).toBeVisible();
  }
  await expect(shown(page, '30.0 NM')).toBeVisible();

  const download = page.waitForEvent('download');
  await press(page, 'Export PDF');
  expect((await download).suggestedFilename()).toMatch(/Logbook.*Halcyon.*\.pdf/);
});

test('the calendar opens at the typed date, however long ago, and types in what is picked', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.master, await openTrip(fleet));
  await press(page, 'Add pre-trip entry');
  const date = page.getByPlaceholder('DD Mon YYYY');
  await date.fill('14 Feb 2001');
  await press(page, 'Open calendar');
  for (const choice of ['February 2001', '2003', 'Next', '9']) await press(page, choice);
  await expect(date).toHaveValue('9 Mar 2003');
});

test('a trip in a script that the PDF’s fonts lack goes to the print dialog whole', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.master, await openTrip(fleet));
  await log(page, 'Add pre-trip entry', '王伟 joined');
  await page.evaluate(() => {
    const catchPrinting = ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => (window.printed = frame.document.body.textContent);
    };
    document.addEventListener('load', catchPrinting, true);
  });
  await press(page, 'Export PDF');
  await expect.poll(() => page.evaluate(() => window.printed ?? '')).toContain('王伟 joined');
});

test('with location refused the position is typed, and the ship’s time is shown ashore', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.master, await openTrip(fleet), {
    permissions: [],
    timezoneId: 'Pacific/Honolulu',
  });
  await press(page, 'Add pre-trip entry');
  await press(page, 'Use device position');
  await expect(page.getByText('may not use this device’s location')).toBeVisible();
  await fill(page, 'Time, date', '2 Jul 2024');
  await fill(page, 'Time, time', '00:30');
  await fill(page, 'Latitude, degrees', '50');
  await fill(page, 'Latitude, minutes', '75');
  await fill(page, 'Longitude, degrees', '-0');
  await fill(page, 'Longitude, minutes', '30');
  await press(page, 'Save');
  await expect(shown(page, 'Minutes must be under 60.')).toBeVisible();
  await fill(page, 'Latitude, minutes', '7,5');
  await press(page, 'Save');

  await expect(shown(page, "50°07.5'N 000°30.0'W")).toBeVisible();
  await expect(shown(page, '2 Jul 2024 00:30 UTC+2')).toBeVisible();
  await expect
    .poll(() => seenBy(fleet.dpa, 'logEntries'))
    .toMatchObject([{ at: '2024-07-01T22:30:00.000Z', lat: 50.125, lon: -0.5 }]);
});

test('an entry made offline while another device closed the trip arrives as an addendum', async ({
  fleet,
  pageAs,
}) => {
  await put(fleet.manager, 'members', { canLog: true }, { id: fleet.crew.member.id });
  const trip = await openTrip(fleet);
  const [deck, bridge] = [await pageAs(fleet.crew, trip), await pageAs(fleet.master, trip)];
  await expect(shown(deck, 'No entries yet')).toBeVisible();
  await goOffline(deck);
  await log(deck, 'Add pre-trip entry', 'Anchor secured');

  await press(bridge, 'More actions');
  await press(bridge, 'Close trip');
  await press(bridge, 'Close and lock');
  await expect.poll(() => seenBy(fleet.dpa, 'trips')).toMatchObject([{ status: 'closed' }]);

  await goOnline(deck);
  for (const page of [deck, bridge]) {
    await expect(shown(page, 'Entry received after closing')).toBeVisible({ timeout: 60_000 });
    await expect(shown(page, 'Anchor secured')).toBeVisible();
  }
});
