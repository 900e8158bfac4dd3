import { randomUUID } from 'node:crypto';
import { calendarDateOf, crewOf } from '@sternlight/domain';
import { afterAll, beforeAll } from 'vitest';
import {
  exportOf,
  importing,
  pastImports,
  previewOf,
  proposeLayouts,
  readSpreadsheet,
  registers,
  undoing,
  writeSpreadsheet,
} from '@sternlight/domain/transfer';
import { crewedVessel, deviceOf, startQuickServer } from '../support/sync.ts';

let server;
beforeAll(async () => {
  server = await startQuickServer();
});
afterAll(() => server.close());

/** A new vessel, and its Master's device with all that the import screens do on it. */
export async function openDesk() {
  const fleet = await crewedVessel(server);
  const device = await deviceOf(server, fleet.master);
  const source = device.replica;

  async function register(kind) {
    await device.sync();
    const [vessel] = await source.find('vessels');
    const people = crewOf(vessel.id, await source.find('members')).map(({ id, displayName }) => ({
      key: id,
      name: displayName,
    }));
    const today = calendarDateOf(new Date());
    return registers[kind]({ source, vessel, people, today, now: () => new Date().toISOString() });
  }

  /** `file` is bytes, or the lines of a CSV file. */
  async function preview(kind, file, choices = {}) {
    const opened = await register(kind);
    const bytes = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
    const sheets = await readSpreadsheet(bytes, opened.columns);
    const shown = previewOf(opened, sheets, {
      layouts: proposeLayouts(opened, sheets),
      ...choices,
    });
    return {
      ...shown,
      table: opened.table,
      outcomes: shown.lines.map(({ outcome }) => outcome),
      added: shown.lines.filter(({ outcome }) => outcome === 'add').map(({ fields }) => fields),
      problems: shown.lines.flatMap(({ problems }) => problems),
    };
  }

  const history = async () => pastImports(await source.find('importParts'));
  return {
    ...fleet,
    device,
    register,
    preview,
    history,
    held: () => source.outbox.held(),
    exported: async (kind, format) => writeSpreadsheet(exportOf(await register(kind)), format),
    async bringIn(kind, file, choices = {}) {
      const shown = await preview(kind, file, choices);
      const occasion = {
        importId: randomUUID(),
        fileName: 'list.csv',
        at: new Date().toISOString(),
        newId: randomUUID,
      };
      await device.saveEach(
        importing(shown.table, choices.tamper?.(shown.lines) ?? shown.lines, occasion),
      );
      await device.sync();
      return shown;
    },
    /** Undoes the newest import by what the device knows, and only then syncs. */
    async undo() {
      await device.saveEach(await undoing(source, (await history())[0]));
      await device.sync();
    },
  };
}
