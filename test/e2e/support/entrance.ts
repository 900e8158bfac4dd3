import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { button, shown } from './vessels.ts';

export const newAddress = () => `${randomUUID()}@example.com`;

export const press = (page, name) => button(page, name).click();

/** Types into the fields with these labels. */
export async function fillIn(page, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export const expectText = (page, text) => expect(shown(page, text).first()).toBeVisible();

export const expectFleet = (page) =>
  expect(page.getByRole('heading', { name: 'Fleet', exact: true })).toBeVisible();

/** Fills in and sends the password form that is on screen. */
export async function enterPassword(page, { email, password }) {
  await fillIn(page, { Email: email, Password: password });
  await press(page, 'Sign in');
}
