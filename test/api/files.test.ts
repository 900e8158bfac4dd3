import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { FILE_REFUSALS, MAX_FILE_BYTES } from '@sternlight/domain';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { upload } from '../support/files.ts';
import { startTestServer } from '../support/server.ts';

const disk = vi.hoisted(() => ({ full: false, flushes: 0 }));
vi.mock('node:fs', async (original) => {
  const fs = await original();
  const unlessFull =
    (write) =>
    (...given) =>
      disk.full
        ? given.at(-1)(Object.assign(new Error('Full'), { code: 'ENOSPC' }))
        : write(...given);
  const watched = {
    ...fs,
    write: unlessFull(fs.write),
    writev: unlessFull(fs.writev),
    fsync(descriptor, done) {
      disk.flushes++;
      fs.fsync(descriptor, done);
    },
  };
  return {
    ...fs,
    createWriteStream: (path, options) => fs.createWriteStream(path, { ...options, fs: watched }),
  };
});

let server, manager;
beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' });
  manager = await server.signUp();
});
afterAll(() => server.close());

const send = (...given) => upload(server, manager, ...given);
const folder = (...path) => join(server.env.DATA_DIR, 'files', ...path);
const incoming = () => readdir(folder('incoming'));
const hex = (bytes, rest = '') =>
  Buffer.concat([
    Buffer.from(bytes, 'hex'),
    Buffer.alloc(1016),
    Buffer.from(`${rest}\0`, 'utf16le'),
  ]);
const COMPOUND = 'd0cf11e0a1b11ae1';

test.each([
  ['manual.pdf', samplePdf('Manual'), 'application/pdf'],
  ['really-a-pdf.txt', samplePdf('Notes'), 'application/pdf'],
  ['impeller.jpg', hex('ffd8ffe000104a464946'), 'image/jpeg'],
  ['impeller.heic', hex('000000186674797068656963'), 'image/heic'],
  ['impeller.webp', hex('524946460000000057454250'), 'image/webp'],
  ['orders.doc', hex(COMPOUND, 'WordDocument'), 'application/msword'],
  ['hull.dwg', hex('414331303332'), 'image/vnd.dwg'],
  ['hull.dxf', '0\nSECTION\n2\nHEADER\n', 'image/vnd.dxf'],
  ['spares.csv', 'BMW part,Étagère\n', 'text/csv'],
  ['notes.txt', Buffer.from('\ufeffТест', 'utf16le'), 'text/plain'],
])('%s is stored with the type of its content', async (name, content, mime) => {
  expect(await send(content, name)).toEqual({
    status: 201,
    body: { fileKey: expect.any(String), mime, sizeBytes: Buffer.byteLength(content) },
  });
});

test.each([
  ['page.html', '<p>Hello</p>'],
  ['page.pdf', '<!doctype html><p>Hello</p>'],
  ['page.txt', '\ufeff  <html><p>Hello</p></html>'],
  ['logo.csv', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['program.txt', hex('4d5a9000')],
  ['script.txt', '#!/bin/sh\ntrue\n'],
  ['installer.doc', hex(COMPOUND)],
  ['archive.docx', hex('504b0304')],
  ['cut.png', Buffer.from('89504e470d0a1a0a0000', 'hex')],
])('%s is refused for what it holds', async (name, content) => {
  const { status, body } = await send(content, name);
  expect([status, body.error?.message]).toEqual([415, FILE_REFUSALS.unsupported_type]);
  expect(await incoming()).toEqual([]);
});

test('50 MB is accepted, and one byte more is not', async () => {
  const ofSize = (bytes) => Buffer.concat([samplePdf('Large')], bytes);
  expect((await send(ofSize(MAX_FILE_BYTES))).status).toBe(201);
  const { status, body } = await send(ofSize(MAX_FILE_BYTES + 1));
  expect([status, body.error.message]).toEqual([413, FILE_REFUSALS.too_large]);
  expect(await incoming()).toEqual([]);
});

test('a request with no file, an empty one or another field is told what to send', async () => {
  for (const reply of [
    await manager.post('/files'),
    await send(''),
    await send('a', 'a.txt', 'photo'),
  ]) {
    expect(reply).toMatchObject({ status: 400, body: { error: { details: [{ field: 'file' }] } } });
  }
});

test('the same bytes get the same key from one member, even after a restart, and not from another', async () => {
  const pdf = samplePdf('Twice');
  const { body } = await send(pdf);
  await server.restart();
  expect((await send(pdf)).body).toEqual(body);
  expect((await upload(server, await server.join(manager), pdf)).body.fileKey).not.toBe(
    body.fileKey,
  );
});

test('an upload is flushed to disk before it is acknowledged', async () => {
  const before = disk.flushes;
  await send(samplePdf('Flushed'));
  expect(disk.flushes).toBe(before + 1);
});

test('a full disk is named, leaves nothing behind, and needs no restart', async () => {
  const pdf = samplePdf('Full', 4, 100_000);
  disk.full = true;
  const refused = await send(pdf).finally(() => (disk.full = false));
  expect(refused).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
  await expect.poll(incoming, { timeout: 20_000 }).toEqual([]);
  expect((await send(pdf)).status).toBe(201);
});

function beginUpload(length) {
  const headers = {
    authorization: `Bearer ${manager.accessToken}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': length,
  };
  const sending = request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => {});
  sending.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sending.write(samplePdf('Cut', 1, 100_000));
  return sending;
}

test('an upload that is cut half way leaves nothing behind', async () => {
  const stored = await readdir(folder());
  const sending = beginUpload(200_000);
  await expect.poll(incoming, { timeout: 20_000 }).toHaveLength(1);
  sending.destroy();
  await expect.poll(incoming, { timeout: 20_000 }).toEqual([]);
  expect(await readdir(folder())).toEqual(stored);
});

test('an upload that announces too much is refused before it is sent', async () => {
  const sending = beginUpload(2 * MAX_FILE_BYTES);
  const reply = await new Promise((resolve) => sending.on('response', resolve));
  sending.destroy();
  expect(reply.statusCode).toBe(413);
});

test('what a killed server left half written is cleared', async () => {
  const left = folder('incoming', randomUUID());
  await writeFile(left, '%PDF');
  await utimes(left, 0, 0);
  await server.restart();
  expect(await incoming()).toEqual([]);
});

test('a download is never a page, and can be had in ranges', async () => {
  const text = '0123456789'.repeat(1000);
  const path = `/files/${(await send(text, 'log.txt')).body.fileKey}`;
  const whole = await manager.get(path, { accept: 'text/html' });
  expect(whole.body).toBe(text);
  expect(Object.fromEntries(whole.headers)).toMatchObject({
    'content-type': 'text/plain',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });

  const part = await manager.get(path, { range: 'bytes=5-4999', 'accept-encoding': 'gzip' });
  expect([part.status, part.body]).toEqual([206, text.slice(5, 5000)]);
  expect(part.headers.get('content-encoding')).toBeNull();
  expect((await manager.get(path, { range: 'bytes=10000-' })).status).toBe(416);
});

test.each(['incoming', '%00', '..%2Fdatabase', 'f'.repeat(64)])(
  '/files/%s is not found',
  async (key) => {
    expect((await manager.get(`/files/${key}`)).status).toBe(404);
  },
);
