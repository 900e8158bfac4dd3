import { samplePdf } from '../../dev/fleet/paper.ts';
import { flares, inDays, medicalOf } from '../support/registers.ts';
import { put, seenBy } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { chooseFile, textbox } from './support/controls.ts';
import { button, shown } from './support/vessels.ts';

test('a crew member adds a medical with its scan and renews it, and the Master’s matrix follows', async ({
  fleet,
  pageAs,
}) => {
  const path = `/fleet/vessels/${fleet.vesselId}/certificates`;
  const master = await pageAs(fleet.master, `${path}?view=matrix`);
  const cell = button(master, /^Олена Коваль, Medical/);
  await expect(cell).toContainText('Missing');

  const crew = await pageAs(fleet.crew, path);
  await button(crew, 'Add medical').click();
  await textbox(crew, 'Title').fill('ENG1');
  await textbox(crew, 'Issue date').fill(inDays(-700));
  await textbox(crew, 'Expiry date').fill(inDays(-701));
  await chooseFile(crew, 'Choose file', {
    name: 'eng1.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(samplePdf('ENG1', 1)),
  });
  await expect(button(crew, 'Remove eng1.pdf')).toBeVisible();
  await button(crew, 'Save').click();
  await expect(shown(crew, 'The expiry date cannot be before the issue date.')).toBeVisible();
  await textbox(crew, 'Expiry date').fill(inDays(20));
  await button(crew, 'Save').click();
  await expect(cell).toHaveAccessibleName(/Expires in \d\d days/);

  await button(crew, /^ENG1/).click();
  await button(crew, 'Renew').click();
  await textbox(crew, 'Issue date').fill(inDays(-1));
  await button(crew, /^Use /).click();
  await button(crew, 'Save').click();
  await expect(shown(crew, /^Valid$/)).toBeVisible();
  await expect(cell).toHaveAccessibleName(/Expires in 7\d\d days/);

  await button(crew, /^Issued /).click();
  await expect(shown(crew, /^Renewed$/)).toBeVisible();
  await expect(button(crew, /^Open eng1.pdf/)).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test(`an expiry of 14 February is shown and saved as that day in ${timezoneId}`, async ({
    fleet,
    pageAs,
  }) => {
    const expiry = { expiresAt: '2027-02-14' };
    const itemId = await put(fleet.engineer, 'safetyItems', flares(fleet.vesselId, expiry));
    const id = await put(fleet.crew, 'certificates', medicalOf(fleet.crew, expiry));
    const page = await pageAs(fleet.crew, `/fleet/safety-items/${itemId}`, { timezoneId });
    await expect(shown(page, '14 Feb 2027').first()).toBeVisible();
    await page.goto(`/fleet/certificates/${id}`);
    await expect(shown(page, '14 Feb 2027').first()).toBeVisible();

    await button(page, 'Edit').click();
    await textbox(page, 'Issue date').fill('14 Feb 2025');
    await button(page, 'Save').click();
    await expect
      .poll(() => seenBy(fleet.crew, 'certificates'))
      .toMatchObject([{ issuedAt: '2025-02-14', ...expiry }]);
  });
}
