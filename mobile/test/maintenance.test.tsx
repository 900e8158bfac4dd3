import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { crewedVessel, fill, goTo, openApp, press, sync } from './support';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** An oil change due at 1250 h, on an engine that read 1230 ten days ago. */
async function nearlyDue() {
  const fleet = await crewedVessel();
  const { server, engineer, vesselId } = fleet;
  const port = { vesselId, engine: 'Port' };
  await server.put(engineer, 'engineHoursReadings', { ...port, hours: 1200, at: daysAgo(20) });
  await server.put(engineer, 'engineHoursReadings', { ...port, hours: 1230, at: daysAgo(10) });
  const task = { ...port, title: 'Change oil', intervalHours: 250, lastDoneHours: 1000 };
  return { ...fleet, taskId: await server.put(engineer, 'maintenanceTasks', task) };
}

test('one form adds a job to both engines, each with its own hours', async () => {
  const { server, engineer, vesselId } = await crewedVessel();
  await openApp(engineer, 'Maintenance', { vesselId });
  await sees('No tasks yet');
  await press('Add task');
  await fill('Title', 'Change oil');
  await fill('Engine hours', '250');
  await press('Save');
  await sees('An hours interval needs an engine.');
  await press('Port', 'radio');
  await press('Starboard', 'checkbox');
  await fill('Port hours when last done', '1000,5');
  await fill('Starboard hours when last done', '990');
  await press('Save');
  expect(await screen.findAllByText('No engine reading')).toHaveLength(2);
  await sync();
  expect(await server.find('maintenanceTasks')).toMatchObject([
    { engine: 'Port', intervalHours: 250, lastDoneHours: 1000.5 },
    { engine: 'Starboard', intervalHours: 250, lastDoneHours: 990 },
  ]);
});

test('the Master moves a task to a new engine, and takes the warning offered for a weekly job', async () => {
  const { server, master, vesselId, taskId } = await nearlyDue();
  await openApp(master, 'Task', { taskId });
  await press('Edit');
  await press('Add an engine');
  await fill('Engine name', 'Gen. 1');
  await press('Add');
  await sees('Gen. 1 hours when last done');
  await fill('Days', '7');
  await press('Warn 2 days ahead');
  await press('Save');
  await sees('Last done not known');
  await sync();
  expect(await server.find('maintenanceTasks')).toMatchObject([
    { vesselId, engine: 'Gen. 1', lastDoneHours: null, warnDays: 2 },
  ]);
});

test('completing a task needs its hours and reschedules it, and voiding takes both back', async () => {
  const { server, engineer, taskId } = await nearlyDue();
  await openApp(engineer, 'Task', { taskId });
  await sees('Likely due');
  await press('Complete');
  await press('Mark as done');
  await sees('This is required.');
  await fill('Port hours', '1240');
  await press('Mark as done');
  await sees('Due in 250 h');

  await goTo('TaskHistory', { taskId });
  await press(/^Void the completion/);
  await press('Void completion');
  await sees(/^Voided by Łukasz Wrona/);
  await press('Back');
  await sees('Due in 20 h');
  await sync();
  expect(await server.find('engineHoursReadings')).toHaveLength(2);
});

test('a slip of the finger is questioned, and can be voided if it is saved all the same', async () => {
  const { engineer, vesselId, taskId } = await nearlyDue();
  await openApp(engineer, 'Engine', { vesselId, engine: 'Port' });
  await press('Record engine hours');
  await fill('Port hours', '12400');
  await press('Save');
  await press('Yes, save');
  await press('Void the reading of 12400 h');
  await press('Void reading');
  await sees(/^Voided by/);
  await goTo('Task', { taskId });
  await sees('Due in 20 h');
});

test('a lower reading is saved only as a new meter', async () => {
  const { engineer, vesselId, taskId } = await nearlyDue();
  await openApp(engineer, 'Task', { taskId });
  await goTo('RecordHours', { vesselId });
  await fill('Port hours', '3');
  await press('Save');
  await press('Go back');
  await fill('Port hours', '2');
  await press('Save');
  await press('Meter replaced');
  await sees('22 h');
});

test('replacing a meter counts the old one’s last hours', async () => {
  const { engineer, vesselId, taskId } = await nearlyDue();
  await openApp(engineer, 'Task', { taskId });
  await goTo('ReplaceMeter', { vesselId, engine: 'Port' });
  await fill('Old meter’s last reading', '1220');
  await press('Save');
  await sees(/^The old meter already read 1230 h/);
  await fill('Old meter’s last reading', '1245');
  await press('Save');
  await sees('Due in 5 h');
});

test('crew read tasks and readings, and can change neither', async () => {
  const { crew, vesselId, taskId } = await nearlyDue();
  const changing = { name: /^(Add|Edit|Delete|Complete|Record|Replace|Void)/ };
  await openApp(crew);
  for (const [name, params, text] of [
    ['Maintenance', { vesselId }, 'Due in 20 h'],
    ['Task', { taskId }, 'Next due'],
    ['Engine', { vesselId, engine: 'Port' }, '30 h run'],
    ['CompleteTask', { taskId }, 'Not permitted'],
  ]) {
    await goTo(name, params);
    await sees(text);
    expect(screen.queryByRole('button', changing)).toBeNull();
  }
});
