import { expect } from '@playwright/test';

export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

async function fillAndSave(page, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await press(page, 'Save');
}

export const taskCard = (page, title) => page.getByRole('button').filter({ hasText: title });

/** Adds a task from the list, for each of `engines`. `fields` holds texts by their labels. */
export async function addTask(page, fields, [engine, ...others] = []) {
  await press(page, 'Add task');
  await page.getByRole('heading', { name: 'Add task' }).waitFor();
  if (engine) await press(page, engine, 'radio');
  for (const other of others) await press(page, other, 'checkbox');
  await fillAndSave(page, fields);
  await expect(page.getByRole('heading', { name: 'Maintenance' })).toBeVisible();
}

export async function recordHours(page, fields) {
  await press(page, 'Record engine hours');
  await fillAndSave(page, fields);
}
