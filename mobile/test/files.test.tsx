import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { FILE_REFUSALS, MAX_FILE_BYTES } from '@sternlight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { MANUAL } from '../../test/support/files.ts';
import { shelf } from '../src/services/files/shelf';
import { signIn, signOut } from '../src/store/session';
import { camera, photoEdits } from './mocks/camera';
import { webViewCommands } from './mocks/webView';
import { crewedVessel, fill, goTo, openApp, press, sync } from './support';
import { serveFiles } from './support/files';

jest.mock('expo-camera', () => jest.requireActual('./mocks/camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/camera'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  ...jest.requireActual('expo-asset'),
  useAssets: () => [[{ localUri: 'file:///pdf-viewer.html' }]],
}));

const PDF = '%PDF-1.4 watermaker';
let server, files, vesselId, manager, master, engineer, crew;
beforeEach(async () => {
  ({ server, vesselId, manager, master, engineer, crew } = await crewedVessel());
  files = serveFiles(server);
});

const shelve = (fields = {}) =>
  server.put(master, 'documents', {
    ...MANUAL,
    vesselId,
    ...files.add(master.member.id, Buffer.from(PDF)),
    ...fields,
  });

function onDevice({ member }) {
  const folder = new Directory(Paths.document, 'files', member.id);
  return folder.exists
    ? folder.list().flatMap((each) => each.list().map((file) => file.textSync()))
    : [];
}

async function chooseFile(name) {
  const picked = new File(Paths.cache, randomUUID());
  picked.write(PDF);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: picked.uri, name }] });
  await press('Choose file');
}

async function addManual() {
  await goTo('AddDocument');
  await chooseFile('Watermaker manual.pdf');
  await screen.findByDisplayValue('Watermaker manual');
  await press('Save');
}

const uploaded = (table = 'documents') =>
  waitFor(async () =>
    expect(await server.find(table)).toMatchObject([{ fileKey: expect.any(String) }]),
  );

describe('the library', () => {
  test('crew find a manual whatever its accents, read and share it, and cannot change it', async () => {
    await shelve({ title: 'Étagère' });
    await shelve({ title: 'Тест', category: 'drawing' });
    await openApp(crew, 'DocumentsTab');
    await press(/^Manuals/);
    await fill(/^Search titles/, 'etagere');
    await screen.findByText('1 match');
    expect(screen.queryByRole('button', { name: 'Upload document' })).toBeNull();
    await press(/Étagère/);

    const page = await screen.findByTestId('web-view');
    const say = (message) =>
      act(async () =>
        fireEvent(page, 'message', { nativeEvent: { data: JSON.stringify(message) } }),
      );
    readAsStringAsync.mockResolvedValueOnce('UERG');
    await say({ type: 'ready' });
    await say({ type: 'read', begin: 1, end: 4 });
    await say({ type: 'place', page: 1, pages: 12 });
    await press('Next page');
    expect(readAsStringAsync.mock.lastCall[1]).toEqual({
      encoding: 'base64',
      position: 1,
      length: 3,
    });
    expect(webViewCommands.postMessage.mock.calls.map(([text]) => JSON.parse(text))).toEqual([
      { type: 'open', sizeBytes: PDF.length, page: 1 },
      { type: 'bytes', begin: 1, bytes: 'UERG' },
      { type: 'goTo', page: 2 },
    ]);

    await press('Share');
    expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/\/Étagère\.pdf$/);
    await press('Details');
    await screen.findByText('On this device');
    expect(screen.queryByRole('button', { name: /Edit|Delete|New revision/ })).toBeNull();
  });

  test('a new revision keeps the old one, and deleting the document takes both', async () => {
    const documentId = await shelve({ expiresAt: '2020-02-14' });
    await openApp(master, 'Document', { documentId });
    await press('New revision');
    await press('Save');
    await screen.findByText('Choose a file.');
    await chooseFile('Second edition.pdf');
    await screen.findByRole('button', { name: 'Open Second edition.pdf' });
    await press('Save');
    await screen.findByText('Revision 2 (current)');
    await screen.findByText(/^Expired/);
    await press('Edit');
    await fill('Title', 'Watermaker guide');
    await press('Save');
    await press(/^Revision 1/);
    await screen.findByText('Superseded');
    await press('Show the current one');
    await screen.findByText('Watermaker guide');
    await press('Delete');
    await press('Delete document');
    await waitFor(async () => expect(await server.find('documents')).toEqual([]));
  });

  test('a file that is too large, unsupported or without room is refused before it is queued', async () => {
    await openApp(master, 'AddDocument');
    await chooseFile('setup.exe');
    await screen.findByText(`setup.exe: ${FILE_REFUSALS.unsupported_type}`);
    jest.spyOn(shelf, 'measure').mockResolvedValueOnce(MAX_FILE_BYTES + 1);
    await chooseFile('Huge.pdf');
    await screen.findByText(`Huge.pdf: ${FILE_REFUSALS.too_large}`);
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
    await chooseFile('Small.pdf');
    await screen.findByText(/out of storage space/);
    expect(onDevice(master)).toEqual([]);
  });
});

describe('a form’s attachments', () => {
  async function openCompletion() {
    const taskId = await server.put(engineer, 'maintenanceTasks', {
      vesselId,
      title: 'Impeller',
      intervalDays: 90,
    });
    await openApp(engineer, 'Task', { taskId });
    await goTo('CompleteTask', { taskId });
  }

  test('a photo is resized, guards the form, uploads and opens in full', async () => {
    camera.granted = true;
    await openCompletion();
    await press('Take photo');
    await press('Take the photo');
    await screen.findByRole('button', { name: /^Remove Photo/ });
    expect(photoEdits.resize).toHaveBeenLastCalledWith({ width: 2048 });
    await press('Back');
    await press('Keep editing');
    await press('Mark as done');
    await uploaded('attachments');
    await press(/^Open Photo/);
    await screen.findByRole('button', { name: 'Zoom in' });
  });

  test('a refused camera leaves the other ways, and a file taken off the form leaves nothing', async () => {
    camera.granted = false;
    await openCompletion();
    await press('Take photo');
    await screen.findByText('Sternlight may not use the camera');
    await chooseFile('Report.pdf');
    await press('Remove Report.pdf');
    await press('Mark as done');
    await waitFor(async () => expect(await server.find('maintenanceCompletions')).toHaveLength(1));
    expect([await server.find('attachments'), onDevice(engineer)]).toEqual([[], []]);
  });
});

describe('a file on its way', () => {
  test.each([
    ['a proxy’s 413', { status: 413, body: '<html>' }, FILE_REFUSALS.too_large],
    ['a 415', { status: 415, body: '{}' }, FILE_REFUSALS.unsupported_type],
  ])(
    'is refused by %s with the usual message, and is sent again only when asked',
    async (_, answer, message) => {
      files.answer = answer;
      await openApp(master, 'DocumentsTab');
      await addManual();
      await press(/Upload failed/);
      await screen.findByText(message);
      await sync();
      expect(files.uploads).toBe(1);
      files.answer = undefined;
      await press('Try again');
      await uploaded();
    },
  );

  test('is not fooled by a marina’s portal, and is tried again by itself', async () => {
    files.answer = { status: 200, body: '<html>Welcome to the marina</html>' };
    await openApp(master, 'DocumentsTab');
    await addManual();
    await screen.findByText('Upload failed');
    files.answer = undefined;
    await uploaded();
  });

  test('outlasts freeing space and signing out, which downloads do not', async () => {
    const id = await shelve({ title: 'Radar' });
    await openApp(master, 'VesselDocuments', { vesselId });
    await press(/^Download all for this vessel/);
    await screen.findByText('Ready for sea');
    server.online = false;
    await addManual();
    await screen.findByText('Waiting for upload');
    await goTo('Storage');
    await press('Free up 1 KB');
    await press('Free up space');
    await waitFor(() => expect(onDevice(master)).toEqual([PDF]));
    await act(signOut);

    server.online = true;
    await server.put(master, 'documents', {}, { id, deleted: true });
    await act(() => signIn(master));
    await uploaded();
  });

  test('stays, and can be saved elsewhere, when its record is refused', async () => {
    await openApp(master, 'Storage');
    server.online = false;
    files.answer = { status: 503, body: '' };
    await addManual();
    await screen.findByText('Waiting for upload');
    await server.put(manager, 'members', { role: 'crew' }, { id: master.member.id });
    server.online = true;
    await sync();
    await press('Open');
    await screen.findByRole('button', { name: 'Share' });
    expect(onDevice(master)).toEqual([PDF]);
  });

  test('goes up again to a server restored from an older backup', async () => {
    const backup = structuredClone(server.ledger.state);
    await openApp(master, 'DocumentsTab');
    await addManual();
    await uploaded();
    await sync();
    await act(signOut);
    server.ledger.state = backup;
    await act(() => signIn(master));
    await uploaded();
    expect(files.uploads).toBe(2);
  });
});

test.each([
  ['signing out', () => signOut()],
  [
    'leaving the vessel',
    () => server.put(manager, 'members', { vesselIds: [] }, { id: crew.member.id }),
  ],
  [
    'being deactivated',
    () => server.put(manager, 'members', { active: false }, { id: crew.member.id }),
  ],
  ['the document’s deletion', (id) => server.put(master, 'documents', {}, { id, deleted: true })],
])('a download leaves the device on %s', async (_, happen) => {
  const fileId = await shelve();
  await openApp(crew, 'File', { fileId });
  await screen.findByTestId('web-view');
  expect(onDevice(crew)).toEqual([PDF]);
  await act(() => happen(fileId));
  await waitFor(() => expect(onDevice(crew)).toEqual([]));
});
