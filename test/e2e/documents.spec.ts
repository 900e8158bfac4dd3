import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { MANUAL, upload } from '../support/files.ts';
import { put, seenBy } from '../support/sync.ts';
import { expect, goOffline, goOnline, test } from './support/crew.ts';

const SLOW = { timeout: 60_000 };
const button = (page, name) => page.getByRole('button', { name, exact: true });
const viewer = (page) => page.frameLocator('iframe');

async function choose(page, source, name, buffer, mimeType = 'application/octet-stream') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles({ name, buffer, mimeType });
}

async function shelve(server, { master, vesselId }, content, fields = {}) {
  const { body } = await upload(server, master, content, fields.fileName);
  return put(master, 'documents', { ...MANUAL, ...body, vesselId, ...fields });
}

/** A 3000 by 2000 JPEG whose EXIF data says that it was taken upright. */
async function sidewaysPhoto(page) {
  const drawn = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const exif = 'ffd8ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';
  return Buffer.concat([Buffer.from(exif, 'hex'), Buffer.from(drawn, 'base64').subarray(2)]);
}

test('check 9: an uploaded manual is found by search, and opens offline after one viewing', async ({
  fleet,
  pageAs,
}) => {
  const bridge = await pageAs(fleet.master, '/documents');
  await bridge.getByText('No documents yet').waitFor();
  await button(bridge, 'Upload document').click();
  await choose(bridge, 'Choose file', 'WM-500.pdf', samplePdf('Watermaker', 3));
  await expect(bridge.getByLabel('Title', { exact: true })).toHaveValue('WM-500');
  await bridge.getByLabel('Title', { exact: true }).fill('Watermaker manual');
  await bridge.getByLabel('Tags', { exact: true }).fill('engine room');
  await button(bridge, 'Save').click();
  await put(fleet.manager, 'documents', { ...MANUAL, title: 'Radar', mime: 'application/pdf' });

  const page = await pageAs(fleet.engineer, '/documents');
  async function findAndRead() {
    await expect(button(page, /^Radar/)).toBeVisible();
    await page.getByPlaceholder(/^Search/).fill('watermaker');
    await expect(button(page, /^Radar/)).toBeHidden();
    await button(page, /^Watermaker manual.*engine room/).click();
    await expect(viewer(page).getByText('Section 1')).toBeAttached(SLOW);
    await expect(page.getByText('of 3')).toBeVisible();
  }
  await findAndRead();
  await button(page, 'Back').click();
  await goOffline(page);
  await page.reload();
  await expect(button(page, /^Watermaker manual.*On this device/)).toBeVisible();
  await findAndRead();
});

test('a photo attached offline outlasts a reload, and reaches a second device upright and resized', async ({
  fleet,
  pageAs,
}) => {
  const { vesselId, engineer, master } = fleet;
  const taskId = await put(engineer, 'maintenanceTasks', {
    vesselId,
    title: 'Impeller',
    intervalDays: 90,
  });
  const page = await pageAs(engineer, `/tasks/${taskId}/complete`);
  await button(page, 'Photo library').waitFor();
  await goOffline(page);
  await choose(page, 'Photo library', 'impeller.jpg', await sidewaysPhoto(page), 'image/jpeg');
  await expect(button(page, 'Open impeller.jpg')).toBeVisible(SLOW);
  await button(page, 'Mark as done').click();
  await expect(button(page, 'Mark as done')).toBeHidden();
  await page.goto(`/tasks/${taskId}`);
  await expect(button(page, 'Open impeller.jpg, Waiting for upload')).toBeVisible();

  const ashore = await pageAs(master, `/tasks/${taskId}`);
  await goOnline(page);
  const picture = button(ashore, 'Open impeller.jpg').locator('img');
  await expect(picture).toHaveJSProperty('naturalHeight', 2048, SLOW);
  await expect(picture).toHaveJSProperty('naturalWidth', 1365);
});

test('an upload cut half way holds up no record, and finishes later, once', async ({
  server,
  fleet,
  pageAs,
}) => {
  const onDisk = (...path) => readdir(join(server.dataDir, 'files', ...path));
  const [before, pdf] = [await onDisk(), samplePdf('Generator', 40, 200_000)];
  const page = await pageAs(fleet.master, '/documents/upload');
  await choose(page, 'Choose file', 'Generator.pdf', pdf);
  await button(page, 'Open Generator.pdf').waitFor();
  const network = await page.context().newCDPSession(page);
  const limit = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await network.send('Network.enable');
  await limit(100_000);
  await button(page, 'Save').click();

  await expect(page.getByText(/Uploading [1-9]/)).toBeVisible(SLOW);
  await expect.poll(() => seenBy(fleet.crew, 'documents')).toMatchObject([{ fileKey: null }]);
  await expect.poll(() => onDisk('incoming')).toHaveLength(1);
  await server.stop('SIGKILL');
  expect(await onDisk()).toEqual(before);

  await limit(-1);
  await server.start();
  await page.reload();
  await expect
    .poll(() => seenBy(fleet.crew, 'documents'), SLOW)
    .toMatchObject([{ fileKey: expect.any(String) }]);
  const [{ fileKey }] = await seenBy(fleet.crew, 'documents');
  expect((await onDisk()).sort()).toEqual([...before, fileKey].sort());
  expect(pdf.equals(await readFile(join(server.dataDir, 'files', fileKey)))).toBe(true);
});

test('"Download all" resumes where the link dropped, and a 50 MB manual draws only the pages in view', async ({
  server,
  fleet,
  pageAs,
}) => {
  await shelve(server, fleet, samplePdf('Watermaker', 500, 104_000));
  const page = await pageAs(fleet.engineer, '/documents', { serviceWorkers: 'block' });
  const starts = [];
  let piecesLeft = 2;
  await page.route('**/files/*', (route) => {
    if (piecesLeft-- <= 0) return route.abort();
    starts.push(/\d+/.exec(route.request().headers().range)[0]);
    return route.continue();
  });
  await button(page, /^Download all for this vessel/).click();
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await page.reload();
  piecesLeft = Infinity;
  await expect(page.getByText('Ready for sea')).toBeVisible(SLOW);
  expect(starts).toEqual([...new Set(starts)]);

  await button(page, /^Watermaker manual/).click();
  await expect(page.getByText('of 500')).toBeVisible(SLOW);
  await page.getByLabel('Page', { exact: true }).fill('412');
  await page.keyboard.press('Enter');
  await expect(viewer(page).getByText('Section 412')).toBeInViewport(SLOW);
  expect(await viewer(page).locator('canvas').count()).toBeLessThan(12);
  const width = () =>
    viewer(page)
      .locator('.page')
      .first()
      .evaluate((sheet) => sheet.clientWidth);
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.3);

  await button(page, 'Details').click();
  await button(page, 'Back').click();
  await expect(viewer(page).locator('[data-page-number="412"] canvas').first()).toBeInViewport(
    SLOW,
  );
  await page.setViewportSize({ width: 1280, height: 844 });
  await expect(viewer(page).locator('[data-page-number="412"] canvas').first()).toBeInViewport(
    SLOW,
  );
});

test('a spreadsheet is downloaded under its own name', async ({ server, fleet, pageAs }) => {
  const id = await shelve(server, fleet, 'Part,Count\nImpeller,2\n', {
    fileName: 'Spares list.csv',
  });
  const page = await pageAs(fleet.crew, `/documents/file/${id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').last().click(),
  ]);
  expect(download.suggestedFilename()).toBe('Spares list.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('Impeller,2');
});

test('the viewer’s page also runs from a file, over the bridge that phones use', async ({
  page,
}) => {
  const pdf = samplePdf('Watermaker', 100, 200_000);
  const send = (message) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  let bytesRead = 0;
  await page.exposeFunction('toApp', async (text) => {
    const { type, begin, end } = JSON.parse(text);
    if (type === 'ready') await send({ type: 'open', sizeBytes: pdf.length });
    if (type !== 'read') return;
    bytesRead += end - begin;
    await send({ type: 'bytes', begin, bytes: pdf.toString('base64', begin, end) });
  });
  await page.addInitScript(
    () => (window.ReactNativeWebView = { postMessage: (text) => window.toApp(text) }),
  );
  await page.goto(new URL('../../mobile/pdf-viewer/dist/pdf-viewer.html', import.meta.url).href);
  await expect(page.getByText('Section 1')).toBeAttached(SLOW);
  expect(bytesRead).toBeLessThan(pdf.length / 5);
});
