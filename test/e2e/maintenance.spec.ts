import { calendarDateOf, plusDays } from '@sternlight/domain';
import { expect, goOffline, goOnline, test } from './support/crew.ts';
import { addTask, press, recordHours, taskCard } from './support/maintenance.ts';

const daysAgo = (days) => plusDays(calendarDateOf(new Date()), -days);
const listOf = ({ vesselId }) => `/fleet/vessels/${vesselId}/maintenance`;
const OIL = { Title: 'Change oil', 'Engine hours': '250', 'Port hours when last done': '1000' };

test('check 2: a task due at 1250 h is due soon at 1230 and overdue at 1250', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.engineer, listOf(fleet));
  await addTask(page, OIL, ['Port']);
  await recordHours(page, { 'Port hours': '1230' });
  await press(page, 'Due soon', 'radio');
  await expect(taskCard(page, 'Change oil')).toContainText('Due in 20 h');

  await recordHours(page, { 'Port hours': '1250' });
  await press(page, 'Yes, save');
  await press(page, 'Overdue', 'radio');
  await expect(taskCard(page, 'Change oil')).toContainText('Overdue now');
});

test('check 3: a 30-day task last done 31 days ago is overdue until it is completed', async ({
  fleet,
  pageAs,
}) => {
  const page = await pageAs(fleet.engineer, listOf(fleet));
  await addTask(page, { Title: 'Test bilge pumps', Days: '30', 'Last done on': daysAgo(31) });
  await expect(taskCard(page, 'Test bilge pumps')).toContainText(/days? overdue/);

  await taskCard(page, 'Test bilge pumps').click();
  await press(page, 'Complete');
  await press(page, 'Mark as done');
  await expect(page.getByRole('button', { name: 'Void the completion' })).toBeVisible();
  await press(page, 'Back');
  await expect(taskCard(page, 'Test bilge pumps')).toContainText(/Due in (29|30) days/);
});

test('hours recorded offline outlast a reload, turn the manager’s Fleet red, and outlast a restart', async ({
  fleet,
  pageAs,
  server,
}) => {
  const vesselOn = (page) => page.getByRole('button').filter({ hasText: 'Halcyon' }).first();
  const engineer = await pageAs(fleet.engineer, listOf(fleet));
  await addTask(engineer, { ...OIL, 'Starboard hours when last done': '1090' }, [
    'Port',
    'Starboard',
  ]);
  await recordHours(engineer, {
    'Port hours': '1230',
    'Starboard hours': '1225',
    'Read at, date': daysAgo(7),
  });
  const manager = await pageAs(fleet.manager);
  await expect(vesselOn(manager)).toContainText('1 due soon');

  await goOffline(engineer);
  await recordHours(engineer, { 'Port hours': '1262,5', 'Starboard hours': '1257' });
  await expect(taskCard(engineer, '12.5 h overdue')).toContainText('Port');
  await engineer.reload();
  await expect(taskCard(engineer, '12.5 h overdue')).toBeVisible();
  await expect(vesselOn(manager)).not.toContainText('overdue');

  await goOnline(engineer);
  await expect(vesselOn(manager)).toContainText('1 overdue');

  await server.restart();
  await expect(vesselOn(await pageAs(fleet.dpa))).toContainText('1 overdue');
});
