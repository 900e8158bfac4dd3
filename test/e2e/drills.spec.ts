import { expect, test } from './support/crew.ts';

test('the Master records a fire drill, an attendee signs, and only abandon ship is still lacking', async ({
  fleet,
  pageAs,
}) => {
  const vessel = `/fleet/vessels/${fleet.vesselId}`;
  const bridge = await pageAs(fleet.master, `${vessel}/drills`);
  await bridge.getByRole('button', { name: 'Add the SOLAS set' }).click();
  await bridge.getByRole('button', { name: 'Add drills' }).click();
  await bridge.getByRole('button', { name: 'Record a drill' }).click();
  await bridge.getByRole('button', { name: /^Drill,/ }).click();
  await bridge.getByRole('radio', { name: 'Fire' }).click();
  await bridge.getByRole('textbox', { name: 'Duration' }).fill('25');
  await bridge.getByRole('checkbox', { name: 'Select all' }).click();
  await bridge.getByRole('button', { name: 'Save' }).click();
  await expect(bridge.getByText('0 of 4 signed')).toBeVisible();

  const cabin = await pageAs(fleet.crew, `${vessel}/drills`);
  await cabin.getByRole('button', { name: 'Fire: Held' }).click();
  await cabin.getByRole('button', { name: /^Fire/ }).click();
  await cabin.getByRole('button', { name: 'Sign attendance' }).click();
  await cabin.getByRole('radio', { name: 'Type' }).click();
  await cabin.getByRole('button', { name: 'Sign', exact: true }).click();
  await expect(bridge.getByText('1 of 4 signed')).toBeVisible();

  await bridge.goto(`${vessel}/trip-details`);
  await expect(bridge.getByText('Abandon-ship drill missed by all the crew')).toBeVisible();
  await expect(bridge.getByText('Fire drill missed')).toBeHidden();
});
