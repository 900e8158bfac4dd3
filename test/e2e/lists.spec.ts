import { change, push } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { press, taskCard } from './support/maintenance.ts';

/** Jobs 100 to 299. */
async function openLongList({ engineer, vesselId }, pageAs) {
  const jobs = Array.from({ length: 200 }, (_, number) =>
    change('maintenanceTasks', { vesselId, title: `Job ${100 + number}`, intervalDays: 30 }),
  );
  await push(engineer, ...jobs);
  return pageAs(engineer, `/fleet/vessels/${vesselId}/maintenance`);
}

test('a long list that another screen covers draws no more rows, and shows a change on return', async ({
  fleet,
  pageAs,
}) => {
  const page = await openLongList(fleet, pageAs);

  await taskCard(page, 'Job 100').click();
  await press(page, 'Complete');
  await press(page, 'Mark as done');
  await expect(page.getByRole('button', { name: 'Void the completion' })).toBeVisible();
  expect(await page.getByText(/^Job \d+$/).count()).toBeLessThan(30);

  await press(page, 'Back');
  await expect(taskCard(page, 'Job 101')).toBeInViewport();
  await expect(taskCard(page, 'Job 100')).not.toBeInViewport();
});

for (const width of [390, 1280]) {
  test(`at ${width} px, a long list scrolls to its end, and is still there on the way back`, async ({
    fleet,
    pageAs,
  }) => {
    const page = await openLongList(fleet, pageAs);
    await page.setViewportSize({ width, height: 800 });
    await taskCard(page, 'Job 100').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await expect(taskCard(page, 'Job 299')).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    expect(await page.getByText(/^Job \d+$/).count()).toBeLessThan(40);

    await taskCard(page, 'Job 299').click();
    await expect(page).toHaveTitle('Task · Sternlight');
    await press(page, 'Back');
    await expect(page).toHaveTitle('Maintenance · Sternlight');
    await expect(taskCard(page, 'Job 299')).toBeInViewport();
  });
}

test('in a window wider than its column, a list stays under its title bar', async ({
  fleet,
  pageAs,
}) => {
  const page = await openLongList(fleet, pageAs);
  await page.setViewportSize({ width: 1920, height: 800 });
  const leftOf = async (part) => (await part.boundingBox()).x;
  const backFrame = page.getByRole('button', { name: 'Back' }).locator('..');
  await expect(async () => {
    const margin = await leftOf(backFrame);
    expect(margin).toBeGreaterThan(400);
    expect(await leftOf(taskCard(page, 'Job 100'))).toBe(margin);
  }).toPass({ timeout: 5000 });
});

test('Tab goes through a long list in order, past the rows that were drawn at first', async ({
  fleet,
  pageAs,
}) => {
  const page = await openLongList(fleet, pageAs);
  await taskCard(page, 'Job 100').focus();
  for (let number = 101; number <= 125; number++) {
    await page.keyboard.press('Tab');
    await expect(taskCard(page, `Job ${number}`)).toBeFocused();
  }
});

test('Tab never reaches a screen that another screen or tab has covered', async ({
  fleet: { engineer, vesselId },
  pageAs,
}) => {
  const page = await pageAs(engineer, `/fleet/vessels/${vesselId}`);
  await expect(page.getByText('Logbook', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByText('Logbook', { exact: true })).toBeHidden();

  for (let stop = 0; stop < 30; stop++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});

test('a covered screen’s button keeps no focus, so Enter cannot press it again', async ({
  fleet,
  pageAs,
}) => {
  const page = await openLongList(fleet, pageAs);

  await taskCard(page, 'Job 100').press('Enter');

  await expect(page).toHaveTitle('Task · Sternlight');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('from a link into a vessel, the sidebar leads to another area, and back to the first', async ({
  fleet,
  pageAs,
}) => {
  const page = await openLongList(fleet, pageAs);
  await page.setViewportSize({ width: 1280, height: 800 });
  const sidebar = page.getByRole('navigation');
  await page.getByRole('searchbox').fill('Job 250');

  await press(sidebar, 'Logbook');
  await expect(page).toHaveURL(new RegExp(`/fleet/vessels/${fleet.vesselId}/logbook$`));
  await press(sidebar, 'Maintenance');

  await expect(page).toHaveTitle('Maintenance · Sternlight');
  await expect(page.getByRole('searchbox')).toHaveValue('Job 250');
});
