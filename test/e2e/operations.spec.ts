import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { runCommand } from '../../dev/server.ts';
import { stocking } from '../support/stock.ts';
import { CATAMARAN, change, push, seenBy } from '../support/sync.ts';
import { test as base, expect } from './support/crew.ts';
import { signIn } from './support/signIn.ts';
import { addVessel, button, nameField, shown, vesselCard } from './support/vessels.ts';

const SLOW = { timeout: 60_000 };
const vesselNames = async (user) => (await seenBy(user, 'vessels')).map(({ name }) => name).sort();

/** These tests have a server, and a copy of the web app, that they are free to change. */
const test = base.extend({
  serverSettings: [
    async ({ serverSettings }, provide) => {
      const WEB_DIR = await mkdtemp(join(tmpdir(), 'sternlight-'));
      const filter = (path) => !/sw\.js\.(gz|br)$/.test(path);
      await cp(join(import.meta.dirname, '../../mobile/dist'), WEB_DIR, {
        recursive: true,
        filter,
      });
      await provide({ ...serverSettings, WEB_DIR });
      await rm(WEB_DIR, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

async function startRenaming(page) {
  await vesselCard(page, 'Halcyon').click();
  await button(page, 'Edit vessel').click();
  await nameField(page).fill('Halcyon II');
}

test('a new web build is offered to an open tab, which keeps its form and its queue', async ({
  fleet,
  pageAs,
  serverSettings,
}) => {
  const page = await pageAs(fleet.manager);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, SLOW);
  await page.context().route('**/sync/push', (route) => route.abort());
  await addVessel(page, 'Petrel');
  await startRenaming(page);

  await appendFile(join(serverSettings.WEB_DIR, 'sw.js'), '\n// The next build');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(shown(page, 'A new version is ready')).toBeVisible(SLOW);
  await expect(nameField(page)).toHaveValue('Halcyon II');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Halcyon II' })).toBeVisible();
  // Requests to the server, as in a long sync, must not keep the old build in charge.
  await page.evaluate(() => setInterval(() => fetch('/sync/push').catch(() => undefined), 5));
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);

  await expect(page.getByRole('heading', { name: 'Halcyon II' })).toBeVisible();
  await expect(shown(page, 'A new version is ready')).toBeHidden();
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  expect(await vesselNames(fleet.manager)).toEqual(['Halcyon']);
  await page.context().unrouteAll();
  await expect.poll(() => vesselNames(fleet.manager), SLOW).toEqual(['Halcyon II', 'Petrel']);
});

test('on a full device a save fails in plain words, and nothing is lost', async ({
  fleet,
  pageAs,
  server,
}) => {
  test.slow();
  const page = await pageAs(fleet.manager);
  const browser = await page.context().newCDPSession(page);
  const allow = (quotaSize?) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await expect(vesselCard(page, 'Halcyon')).toContainText('All clear');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, SLOW);
  await page.context().route('**/sync/push', (route) => route.abort());

  // These records run out of room halfway through their commit.
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin: server.url });
  await allow(usage + 300_000);
  await push(
    fleet.manager,
    ...stocking(fleet.vesselId, 1900),
    change('vessels', { ...CATAMARAN, name: 'Skua' }),
  );
  await expect(shown(page, /storage is full/)).toBeVisible(SLOW);
  await allow();
  await addVessel(page, 'Petrel');
  await expect(vesselCard(page, 'Skua')).toBeVisible(SLOW);

  await startRenaming(page);
  await allow(1);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/Not saved.*storage is full/);
  await expect(nameField(page)).toHaveValue('Halcyon II');

  await allow();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Halcyon II' })).toBeVisible();
  await page.goto('/fleet');
  await page.context().unrouteAll();
  await expect(vesselCard(page, 'Skua')).toBeVisible();
  await expect
    .poll(() => vesselNames(fleet.manager), SLOW)
    .toEqual(['Halcyon II', 'Petrel', 'Skua']);
});

test('a document added after the backup comes back with its file when the server is restored', async ({
  accounts,
  fleet,
  pageAs,
  server,
}, { outputDir }) => {
  test.slow();
  const [settings, backup] = [{ DATA_DIR: server.dataDir }, join(outputDir, 'backup')];
  const manual = samplePdf('Watermaker');
  async function manualOnServer(user) {
    const [document] = await seenBy(user, 'documents');
    return (await user.get(`/files/${document?.fileKey}`)).body;
  }
  expect(await runCommand(settings, 'backup', backup)).toMatchObject({ ok: true });
  const page = await pageAs(fleet.master, '/documents');
  await page.getByText('No documents yet').waitFor();
  await button(page, 'Upload document').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose file').click(),
  ]);
  await chooser.setFiles({ name: 'Watermaker.pdf', buffer: manual, mimeType: 'application/pdf' });
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Watermaker');
  await button(page, 'Save').click();
  await expect.poll(() => manualOnServer(fleet.manager), SLOW).toBe(String(manual));

  await server.discard();
  expect(await runCommand(settings, 'restore', backup)).toMatchObject({ ok: true });
  await server.start();
  const manager = await accounts.logIn(fleet.manager);
  expect(await seenBy(manager, 'documents')).toEqual([]);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, fleet.master);

  await expect.poll(() => manualOnServer(manager), SLOW).toBe(String(manual));
});
