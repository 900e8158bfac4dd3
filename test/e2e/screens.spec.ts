import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import { flatten, groupBy } from '@sternlight/domain';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/fleet/cast.ts';
import { addressIn, DEAD_ENDS, VISITED, VISITS } from '../screens/visits.ts';
import { jsonClient, succeeded } from '../support/client.ts';
import { pull } from '../support/sync.ts';
import { expect, signIn, test } from './support/index.ts';

test.use({ serverSettings: { SMTP_URL: undefined } });
test.describe.configure({ timeout: 900_000 });

/** Each theme takes one layout, so that two passes see both of each. */
const LOOKS = [
  ['light', 'phone', { width: 360, height: 740 }],
  ['dark', 'desk', { width: 1024, height: 768 }],
] as const;

const loginOf = (role) => ({ email: SAMPLE_LOGINS[role], password: SAMPLE_PASSWORD });
const records = {};

test.beforeAll(async ({ server }) => {
  await promisify(execFile)('node', ['--import', 'tsx', 'test/screens/seed.ts', server.url]);
  const as = (token) => jsonClient(() => server.url, token);
  const session = await succeeded(as(undefined).post('/auth/login', loginOf('fleet_manager')));
  const pulled = (await pull(as(session.accessToken))).records.filter(({ deleted }) => !deleted);
  for (const [table, rows] of groupBy(pulled, (row) => row.table))
    records[table] = rows.map(flatten);
});

/** Goes to an address as Back and Forward do, without starting the app again. */
const moveTo = (page, address) =>
  page.evaluate(async (path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  }, address);

/** The words and controls that reach past either side, and that no strip scrolls into view. */
function overflowing() {
  const inStrip = (element) =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], [role=button], input, textarea')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !inStrip(element.parentElement);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

const mayBeLeft = () => dispatchEvent(new Event('beforeunload', { cancelable: true }));

/** Chromium makes a note whenever these checks measure something in a covered screen. */
const isOwnDoing = (message) =>
  message.text().startsWith('Rendering was performed in a subtree hidden by content-visibility.');

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [first] }) => `${id}: ${first.html} ${first.failureSummary}`);
}

test('every screen has a visit', () => {
  const exported = readdirSync('mobile/src/screens').flatMap(
    (area) =>
      readFileSync(`mobile/src/screens/${area}/index.ts`, 'utf8').match(
        /(?<= )\w+(?=Screen[ ,])/g,
      ) ?? [],
  );
  expect(VISITED).toEqual(exported.sort());
});

test('Tab follows a table’s rows as they are shown, also after a sort', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, loginOf('fleet_manager'), '/more/members');
  await page.getByRole('button', { name: /Dara Okafor/ }).waitFor({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Sort by Name' }).click();
  await page.getByRole('button', { name: 'Name, sorted ascending' }).click();
  await page.getByRole('button', { name: 'Name, sorted descending' }).waitFor();

  await page.getByRole('button', { name: 'Sort by Status' }).focus();
  for (const name of ['Marta', 'Łukasz', 'Ingrid', 'Elena', 'Dara']) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(name);
  }
});

for (const [role, visits] of Object.entries(VISITS)) {
  test(`the screens opened by ${role} are accessible, fit the window, hold nothing unsaved and log nothing`, async ({
    page,
  }) => {
    const logged = [];
    if (role === 'nobody') await page.goto('/');
    else await signIn(page, loginOf(role), '/fleet');
    page.on('console', (message) => !isOwnDoing(message) && logged.push(message.text()));
    await expect(page.getByText(role === 'nobody' ? 'Sign in' : /Last synced/).first()).toBeVisible(
      { timeout: 60_000 },
    );

    for (const [colorScheme, device, viewport] of LOOKS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      for (const [name, address] of Object.entries(visits)) {
        const where = `${name}, ${colorScheme}, on a ${device}`;
        await moveTo(page, addressIn(records, address));
        await expect(page.getByRole('heading').first(), where).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' }), where).toHaveCount(0);
        await expect(page.getByRole('heading', { name: DEAD_ENDS }), where).toHaveCount(0);
        expect.soft(await seriousViolations(page), where).toEqual([]);
        expect.soft(await page.evaluate(overflowing), where).toEqual([]);
        expect.soft(await page.evaluate(mayBeLeft), where).toBe(true);
        expect.soft(logged.splice(0), where).toEqual([]);
      }
    }
  });
}
