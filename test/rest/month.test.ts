import { datesIn, findingsIn, standingSignature } from '@sternlight/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { restReport } from '../../mobile/src/features/rest/sheet';
import { renderHtml } from '../../mobile/src/services/reports/html/render';
import { CATAMARAN, crewedVessel, put, startQuickServer } from '../support/sync.ts';
import { arrive, keeperOf, march, TODAY } from './keeper.ts';

let server, fleet, crew, master;

beforeAll(async () => {
  server = await startQuickServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  fleet = await crewedVessel(server);
  crew = await keeperOf(server, fleet.crew, fleet.vesselId);
  master = await keeperOf(server, fleet.master, fleet.vesselId, fleet.crew);
});

const found = async (keeper, today = TODAY) =>
  (await keeper.findings(today)).map(({ level, reason, date }) =>
    [level, reason.code, reason.count, date].filter(Boolean).join(' '),
  );

const changeCrew = (fields) => put(fleet.manager, 'members', fields, { id: fleet.crew.member.id });

async function sheets(memberId = undefined) {
  const { vessel } = await master.read();
  const report = await restReport(master.replica, {
    vessel,
    month: '2025-03',
    today: TODAY,
    memberId,
  });
  return renderHtml(report, { margins: 'styleSheet' });
}

describe('findings', () => {
  test('a breach stays red however old, and leaves the badge once approved', async () => {
    await master.mark('2023-06-05', '8-17');
    expect(await found(master)).toEqual([
      'red restBreach 1 2023-06-05',
      'amber restUnapproved 1 2023-06-05',
      'green awaitsSignature 2023-06-05',
      'amber restUnrecorded 30 2025-02-18',
    ]);
    await master.approve('2023-06-05');
    expect(await found(master)).toEqual(['amber restUnrecorded 30 2025-02-18']);
    expect((await master.day('2023-06-05')).compliant).toBe(false);
  });

  test('an old open day is judged with the approved day before it', async () => {
    await master.mark('2024-05-31', '0-12');
    await master.approve('2024-05-31');
    await master.mark('2024-06-01', '12-24');
    expect(await found(master)).toContain('red restBreach 1 2024-06-01');
  });

  test('gaps count from the first record up to yesterday, and leave is none', async () => {
    await crew.mark(march(15), '0-12');
    await crew.enter(march(16), { restCells: Array(48).fill(true), leave: true });
    await crew.mark(march(19), '0-12');
    expect(await found(crew)).toEqual([`amber restUnrecorded 2 ${march(17)}`]);
  });

  test('a day that was marked and cleared starts no record', async () => {
    await crew.mark('2024-06-01', '0-12');
    await crew.enter('2024-06-01', { restCells: null });
    expect(await found(crew)).toEqual([]);
  });

  test('a plan counts for nothing until it is confirmed, even once its day has passed', async () => {
    await crew.mark(march(18), '0-24');
    await crew.mark(march(19), '8-17', march(18));
    await arrive(crew, master);
    expect(await found(crew, march(18))).toEqual([]);
    expect(await found(crew)).toEqual([`amber restUnrecorded 1 ${march(19)}`]);
    expect(await sheets(fleet.crew.member.id)).toContain('1 of 31 days recorded');
    await crew.confirm(march(19));
    expect(await found(crew)).toEqual([`red restBreach 1 ${march(19)}`]);
  });

  test('a finished month awaits the seafarer and the Master, each until they sign', async () => {
    await crew.mark('2025-02-28', '0-12');
    await arrive(crew, master);
    expect((await master.findings(march(1))).map(({ awaits }) => awaits)).toEqual([
      [fleet.master.member.id],
      [fleet.crew.member.id],
    ]);
    await master.approveMonth('2025-02-28');
    await crew.signMonth('2025-02-28');
    await arrive(crew, master);
    expect(await found(master, march(1))).toEqual([]);
  });

  test('someone who was deactivated counts no more, and their sheet stays', async () => {
    await master.mark(march(19), '8-17');
    await master.sync();
    await changeCrew({ active: false });
    await master.sync();
    expect(await found(master)).toEqual([]);
    expect(await sheets()).toContain('Олена Коваль');
  });

  test('approved history is left unread', async () => {
    for (const date of datesIn({ from: '2024-06-01', to: '2024-06-30' }))
      await master.mark(date, '0-12');
    await master.approveMonth('2024-06-01');
    const read = [];
    const find = async (table, query) => {
      const rows = await master.replica.find(table, query);
      if (table.startsWith('rest')) read.push(...rows);
      return rows;
    };
    await findingsIn('rest', { find }, TODAY);
    expect(read).toHaveLength(1);
  });
});

describe('the sheet', () => {
  const signers = async () => (await sheets(fleet.crew.member.id)).match(/Signed \(typed\)/g) ?? [];

  test('carries signatures only while the month is what their signers saw', async () => {
    await crew.mark(march(1), '0-12');
    await crew.signMonth();
    await arrive(crew, master);
    await master.approveMonth();
    expect(await signers()).toHaveLength(2);

    await master.unlock(march(1), 'Overtime left out');
    expect(await signers()).toHaveLength(1);
    await master.mark(march(1), '0-11');
    expect(await signers()).toHaveLength(0);
    await master.approveMonth();
    expect(await signers()).toHaveLength(1);
    expect((await master.read()).month.seafarer.changed).toEqual([march(1)]);
  });

  test('does not stretch a signature over a day recorded after it', async () => {
    await crew.mark(march(1), '0-12');
    await crew.signMonth();
    await crew.mark(march(2), '0-12');
    expect(standingSignature((await crew.read()).month.seafarer)).toBeNull();
  });

  test('judges a day with the work done on another vessel', async () => {
    const tender = await put(fleet.manager, 'vessels', { ...CATAMARAN, name: 'Tern' });
    await changeCrew({ vesselIds: [fleet.vesselId, tender] });
    const aboardTender = await keeperOf(server, fleet.crew, tender);
    await aboardTender.mark(march(18), '0-12');
    await crew.mark(march(19), '12-24');
    await arrive(aboardTender, crew, master);

    expect(await master.findings()).toMatchObject([{ level: 'red', vesselIds: [fleet.vesselId] }]);
    expect(await sheets(fleet.crew.member.id)).toContain('Recorded on another ship');
  });
});
