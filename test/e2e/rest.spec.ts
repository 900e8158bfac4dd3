import '../reports/node20.ts';
import { readFile } from 'node:fs/promises';
import { datesIn, restDayId, spanOfMonth } from '@sternlight/domain';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { cells } from '../rest/days.ts';
import { change, push, seenBy } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { button } from './support/vessels.ts';

const gridOn = (page) => page.getByRole('img', { name: /^Rest grid/ });
const breaches = (page) => page.getByRole('alert');

/** The middle of the half-hour that starts at `hour`, once the grid takes touches. */
async function pointAt(page, hour) {
  await expect(gridOn(page)).toHaveCSS('touch-action', 'pan-y');
  const { x, y, width, height } = await gridOn(page).boundingBox();
  return {
    x: x + (((hour * 2) % 8) + 0.5) * (width / 8),
    y: y + (Math.floor(hour / 4) + 0.5) * (height / 6),
  };
}

async function drag(page, from, until) {
  const [start, end] = [await pointAt(page, from), await pointAt(page, until - 0.5)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
}

async function signAs(page, action, confirmation) {
  await button(page, action).click();
  await page.getByRole('radio', { name: 'Type' }).click();
  await button(page, confirmation).click();
  await expect(button(page, action)).toBeHidden();
}

test('check 4: nine hours of rest break the 10-hour rule, and one more clears it', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.crew, '/rest');
  await drag(page, 0, 9);
  await expect(page.getByText('In breach', { exact: true })).toBeVisible();
  await expect(breaches(page).first()).toContainText('10 hours of rest in any 24');
  await expect(breaches(page).first()).toContainText('9 h of rest in the 24 h to 24:00; 10 needed');

  await drag(page, 14, 15);
  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();
  await expect(breaches(page)).toHaveCount(0);

  await button(page, 'Save').click();
  await expect
    .poll(() => seenBy(fleet.master, 'restDays'))
    .toMatchObject([{ restCells: cells('0-9 14-15') }]);
  await page.reload();
  await expect(gridOn(page)).toHaveAccessibleName(/00:00–09:00, 14:00–15:00/);
});

test('check 5: rest in three periods breaks the two-period rule', async ({ fleet, pageAs }) => {
  const page = await pageAs(fleet.crew, '/rest');
  await drag(page, 0, 6);
  await drag(page, 10, 14);
  await expect(page.getByText('Compliant', { exact: true })).toBeVisible();

  await button(page, 'Type a period').click();
  await page.getByLabel('From', { exact: true }).fill('1800');
  await page.getByLabel('To', { exact: true }).fill('20:10');
  await button(page, 'Add').click();
  await expect(page.getByText('Enter a whole or half hour')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('20');
  await page.keyboard.press('Enter');

  await expect(breaches(page)).toHaveText([/No more than two periods.*3 periods.*strict reading/]);
});

test('on a 360 px phone a finger marks sideways and scrolls up and down', async ({
  fleet,
  pageAs,
}) => {
  const phone = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };
  const page = await pageAs(fleet.crew, '/rest', phone);
  const screen = await page.context().newCDPSession(page);
  async function swipe(...hours) {
    const points = await Promise.all(hours.map((hour) => pointAt(page, hour)));
    for (const [index, point] of points.entries()) {
      const type = index === 0 ? 'touchStart' : 'touchMove';
      await screen.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await swipe(0, 1, 2, 3, 7, 7.5);
  await swipe(12);
  await expect(gridOn(page)).toHaveAccessibleName(/00:00–08:00, 12:00–12:30$/);
  const { width, y } = await gridOn(page).boundingBox();
  expect(width / 8).toBeGreaterThanOrEqual(44);

  await swipe(18, 14, 10, 6);
  await expect.poll(async () => (await gridOn(page).boundingBox()).y).toBeLessThan(y);
  await expect(gridOn(page)).toHaveAccessibleName(/00:00–08:00, 12:00–12:30$/);
});

test('check 10: a signed and approved month exports as one landscape page', async ({
  fleet,
  pageAs,
}) => {
  const berth = { vesselId: fleet.vesselId, memberId: fleet.crew.member.id };
  const dayOn = (date) =>
    change(
      'restDays',
      { ...berth, date, restCells: cells('0-8 12-20') },
      { id: restDayId(berth, date) },
    );
  await push(fleet.crew, ...datesIn(spanOfMonth('2025-03')).map(dayOn));

  const path = `/rest/vessels/${berth.vesselId}/rest/month?memberId=${berth.memberId}&month=2025-03`;
  const page = await pageAs(fleet.crew, path);
  await signAs(page, 'Sign month', 'Sign');
  await signAs(await pageAs(fleet.master, path), 'Approve month', 'Approve');
  await expect(page.getByText('31 days approved')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    button(page, 'Export PDF').click(),
  ]);
  const pdf = await getDocument({ data: new Uint8Array(await readFile(await download.path())) })
    .promise;
  const sheet = await pdf.getPage(1);
  const { items } = await sheet.getTextContent();
  const text = items
    .map(({ str }) => str)
    .join(' ')
    .replace(/\s+/g, ' ');

  expect([pdf.numPages, ...sheet.view.slice(2).map(Math.round)]).toEqual([1, 842, 595]);
  expect(text).toMatch(/Олена Коваль.*00 01 02 03.*31 of 31 days recorded, 0 on leave 496\.0/);
  expect(text.match(/Approved \d/g)).toHaveLength(31);
  expect(text.match(/Signed \(typed\)/g)).toHaveLength(2);
});
