import { change, push } from '../support/sync.ts';
import { expect, test } from './support/crew.ts';
import { press, taskCard } from './support/maintenance.ts';

test('a long list that another screen covers draws no more rows, and shows a change on return', async ({
  fleet: { engineer, vesselId },
  pageAs,
}) => {
  const jobs = Array.from({ length: 200 }, (_, number) =>
    change('maintenanceTasks', { vesselId, title: `Job ${100 + number}`, intervalDays: 30 }),
  );
  await push(engineer, ...jobs);
  const page = await pageAs(engineer, `/fleet/vessels/${vesselId}/maintenance`);

  await taskCard(page, 'Job 100').click();
  await press(page, 'Complete');
  await press(page, 'Mark as done');
  await expect(page.getByRole('button', { name: 'Void the completion' })).toBeVisible();
  expect(await page.getByText(/^Job \d+$/).count()).toBeLessThan(30);

  await press(page, 'Back');
  await expect(taskCard(page, 'Job 101')).toBeInViewport();
  await expect(taskCard(page, 'Job 100')).not.toBeInViewport();
});
