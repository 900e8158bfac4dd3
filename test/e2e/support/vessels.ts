import { expect } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** A vessel's card on Fleet, or its row when wide. */
export const vesselCard = (page, name) => page.getByRole('button', { name });

export const nameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });

/** From Fleet, and back to it. */
export async function addVessel(page, name) {
  await button(page, 'Add vessel').click();
  await nameField(page).fill(name);
  await button(page, /^Flag/).click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('malta');
  await page.getByRole('radio', { name: 'Malta' }).click();
  await button(page, 'Save').click();
  await expect(vesselCard(page, name)).toBeVisible();
}
