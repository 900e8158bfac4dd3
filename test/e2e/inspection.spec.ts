import '../reports/node20.ts';
import { readFile } from 'node:fs/promises';
import { restDayId } from '@sternlight/domain';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { faultOn, flares, inDays, medicalOf } from '../support/registers.ts';
import { versionOf } from '../support/risk.ts';
import { put } from '../support/sync.ts';
import { expect, goOffline, test } from './support/crew.ts';

/** Yesterday the crew member attended a drill, on a day recorded as all rest. */
async function drillOnADayOff({ vesselId, master, crew }) {
  const [date, memberId] = [inDays(-1), crew.member.id];
  const day = { vesselId, memberId, date, restCells: Array(48).fill(true) };
  await put(crew, 'restDays', day, { id: restDayId(day, date) });
  const fire = { vesselId, name: 'Fire', intervalDays: 30, nextDueAt: date };
  await put(master, 'drillRecords', {
    drillTypeId: await put(master, 'drillTypes', fire),
    ...{ at: `${date}T08:00:00.000Z`, utcOffset: 120, durationMin: 30 },
    ...{ attendeeIds: [memberId], scenario: 'Galley fire' },
  });
}

async function textOfPages(download) {
  const data = new Uint8Array(await readFile(await download.path()));
  const pdf = await getDocument({ data }).promise;
  const pages = Array.from({ length: pdf.numPages }, async (_, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    return items.flatMap(({ str }) => str.trim() || []).join(' ');
  });
  return Promise.all(pages);
}

test('a drill during recorded rest leads to that day, and on to who recorded it', async ({
  fleet,
  pageAs,
}) => {
  await drillOnADayOff(fleet);
  const page = await pageAs(fleet.master, `/fleet/vessels/${fleet.vesselId}`, {
    viewport: { width: 1280, height: 1600 },
  });
  await page.getByRole('button', { name: 'Ready for inspection?' }).click();
  await page.getByRole('button', { name: /Олена Коваль.*10:00 UTC\+2.*Drill during/ }).click();
  await page.getByRole('button', { name: 'Change history' }).click();
  await expect(page.getByText('Hours of rest added', { exact: true })).toBeVisible();
});

test('the inspection pack is made offline after a reload, and its contents give the right pages', async ({
  fleet,
  pageAs,
}) => {
  const { vesselId, master, engineer, crew } = fleet;
  const at = `${inDays(-1)}T08:00:00.000Z`;
  await drillOnADayOff(fleet);
  await put(crew, 'certificates', medicalOf(crew));
  await put(engineer, 'faultLogs', faultOn(await put(engineer, 'safetyItems', flares(vesselId))));
  const job = { vesselId, title: 'Grease the windlass', intervalDays: 30 };
  const taskId = await put(engineer, 'maintenanceTasks', job);
  await put(engineer, 'maintenanceCompletions', { taskId, doneAt: inDays(-1), notes: 'New seal' });
  const tripId = await put(master, 'trips', { vesselId, startedAt: at });
  await put(master, 'logEntries', { tripId, phase: 'pre_trip', at, notes: 'Lines off' });
  const { id: versionId, fields } = await versionOf(fleet);
  await put(master, 'riskVersions', fields, { id: versionId });
  for (const role of ['master', 'dpa']) {
    await put(fleet[role], 'riskSignatures', { versionId, role, name: role, at });
  }

  const page = await pageAs(master, `/fleet/vessels/${vesselId}`);
  await expect(page.getByText('High-severity fault')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Recent activity needs a connection.')).toBeVisible();
  await page.getByRole('button', { name: 'Inspection pack' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    page.getByRole('button', { name: 'Make the pack' }).click(),
  ]);

  const pages = await textOfPages(download);
  pages.forEach((text, index) => expect(text).toContain(`Page ${index + 1} of ${pages.length}`));
  const chapters = {
    'Vessel certificates': 'No certificates are on file.',
    'Crew certificates': 'M-204',
    'Safety register': 'Pyrotechnics',
    Faults: 'Damp in the canister',
    'Maintenance status': 'Grease the windlass',
    'Maintenance done': 'New seal',
    Drills: 'Galley fire',
    'Approved risk assessments': 'Work aloft',
    'Hours of rest, \\w+ \\d{4}': 'Олена Коваль|Ingrid Solheim',
    'Logbook, \\w+ \\d{4}': 'Lines off',
  };
  for (const [title, words] of Object.entries(chapters)) {
    const [, number] = pages[0].match(new RegExp(`Contents.* ${title} (\\d+)`));
    expect(pages[number - 1]).toMatch(new RegExp(words));
  }
});
