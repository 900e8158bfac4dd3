import { randomUUID } from 'node:crypto';
import { reminderSettingsId, restDayId } from '@sternlight/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { DigestService } from '../../backend/src/digest/digest.service.ts';
import { MailService } from '../../backend/src/mail/mail.service.ts';
import { flares, inDays, medicalOf } from '../support/registers.ts';
import { startTestServer } from '../support/server.ts';
import { attempt, CATAMARAN, crewedVessel, put, seenBy } from '../support/sync.ts';

let server, vesselId, manager, dpa, master, engineer, crew;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ({ vesselId, manager, dpa, master, engineer, crew } = await crewedVessel(server));
});

const sendOn = (day) => server.app.get(DigestService).sendDue(inDays(day));
const digestsTo = ({ email }) =>
  server.mail.all.filter(({ to, subject }) => to.includes(email) && /^New alerts/.test(subject));
const readBy = (user) =>
  digestsTo(user)
    .map(({ text, html }) => text + html)
    .join();

const choose = (user, fields, { member } = user, id = reminderSettingsId(member.id)) =>
  attempt(user, 'reminderSettings', { memberId: member.id, ...fields }, { id });

/** Runs the digest on each of these days, and gives those on which `user` got one. */
async function mailedOn(user, days) {
  const mailed = [];
  for (const day of days) {
    const before = digestsTo(user).length;
    await sendOn(day);
    if (digestsTo(user).length > before) mailed.push(day);
  }
  return mailed;
}

test('reminder settings are one record, which only their member reads or writes', async () => {
  expect(await choose(crew, { leadDays: [60] })).toBe('applied');
  expect(await choose(crew, { digest: false })).toBe('applied');
  expect(await choose(crew, { leadDays: [-1] })).toBe('invalid');
  expect(await choose(crew, {}, crew, randomUUID())).toBe('invalid');
  expect(await choose(manager, { digest: true }, crew)).toBe('not_permitted');

  expect(await seenBy(crew, 'reminderSettings')).toMatchObject([{ leadDays: [60], digest: false }]);
  expect(await seenBy(manager, 'reminderSettings')).toEqual([]);
});

describe('a digest goes out', () => {
  test('at each lead time and on expiring, and on no day between', async () => {
    await put(crew, 'certificates', medicalOf(crew, { expiresAt: inDays(91) }));
    const days = [0, 1, 2, 60, 61, 62, 84, 85, 91, 92, 93];
    expect(await mailedOn(crew, days)).toEqual([1, 61, 84, 91, 92]);
    expect(digestsTo(crew)[1].text).toMatch(/ENG1\n.*Halcyon\n {2}Expires .*, in 30 days/);
    expect(digestsTo(crew)[4]).toMatchObject({
      subject: 'New alerts: 1 overdue',
      link: `${server.url}/alerts`,
    });
  });

  test('by each member’s own lead times and switch', async () => {
    await put(crew, 'certificates', medicalOf(crew, { expiresAt: inDays(180) }));
    await choose(crew, { leadDays: [180, 14] });
    await choose(master, { digest: false });
    expect(await mailedOn(crew, [0, 90, 150, 166, 180])).toEqual([0, 166]);
    expect(digestsTo(master)).toEqual([]);
  });

  test('when a task turns amber, then red, and again in its next round', async () => {
    const task = { vesselId, title: 'Oil change', intervalDays: 30, lastDoneAt: inDays(-15) };
    const id = await put(engineer, 'maintenanceTasks', task);
    expect(await mailedOn(engineer, [0, 1, 2, 16, 17])).toEqual([1, 16]);
    await put(engineer, 'maintenanceTasks', { intervalDays: 60 }, { id });
    expect(await mailedOn(engineer, [18, 31, 32])).toEqual([31]);
    expect(digestsTo(crew)).toEqual([]);
  });

  test('once for a run of unrecorded rest days, however it grows and slides', async () => {
    const day = {
      vesselId,
      memberId: crew.member.id,
      date: inDays(-70),
      restCells: Array(48).fill(true),
    };
    await put(crew, 'restDays', day, { id: restDayId(day, day.date) });
    expect(await mailedOn(crew, [0, 1, 2, 40])).toEqual([0]);
    expect(readBy(crew)).toMatch(/Days not recorded: 30[^]*Waiting for your signature/);
    expect(readBy(master)).toContain('Days not approved: 1');
    expect(readBy(master)).not.toContain('Waiting for your signature');
    expect(digestsTo(engineer)).toEqual([]);
  });
});

describe('a digest holds', () => {
  test('a certificate only for its holder, their Master and shore staff', async () => {
    const otherId = await put(manager, 'vessels', { ...CATAMARAN, name: 'Petrel' });
    const otherMaster = await server.join(manager, { role: 'master', vesselIds: [otherId] });
    await put(crew, 'certificates', medicalOf(crew));
    await put(engineer, 'safetyItems', flares(vesselId));
    await sendOn(0);

    for (const user of [crew, master, dpa]) expect(readBy(user)).toContain('ENG1');
    expect(readBy(engineer)).toContain('Pyrotechnics');
    expect(readBy(engineer)).not.toMatch(/ENG1|Олена/);
    expect(readBy(crew)).not.toContain('Pyrotechnics');
    expect(digestsTo(otherMaster)).toEqual([]);
    expect(digestsTo(master)[0].subject).toBe('New alerts: 1 overdue, 1 coming up');
  });

  test('no name of a vessel beyond the member’s reach', async () => {
    const otherId = await put(manager, 'vessels', { ...CATAMARAN, name: 'Petrel' });
    await put(manager, 'members', { vesselIds: [otherId, vesselId] }, { id: crew.member.id });
    await put(crew, 'certificates', medicalOf(crew));
    await sendOn(0);
    expect(readBy(crew)).toContain('Petrel');
    expect(readBy(master)).toContain('Halcyon');
    expect(readBy(master)).not.toContain('Petrel');
  });

  test('what people typed as text', async () => {
    const name = '<img src=x> & "flares"\nOpen Alerts:';
    await put(engineer, 'safetyItems', flares(vesselId, { name }));
    await sendOn(0);
    const [{ html, text }] = digestsTo(engineer);
    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;flares&quot;');
    expect(text).toContain('- <img src=x> & "flares" Open Alerts: · Bridge\n');
  });
});

describe('with flares that have expired', () => {
  beforeEach(async () => void (await put(engineer, 'safetyItems', flares(vesselId))));

  test('an unconfirmed address and a deactivated member get nothing', async () => {
    await put(manager, 'members', { active: false }, { id: engineer.member.id });
    await sendOn(0);
    expect([manager, engineer, master].map((user) => digestsTo(user).length)).toEqual([0, 0, 1]);
  });

  test('rounds that overlap, and a restart, send one mail between them', async () => {
    await Promise.all([sendOn(0), sendOn(0), sendOn(0)]);
    await server.restart();
    await mailedOn(master, [0, 1]);
    expect(digestsTo(master)).toHaveLength(1);
  });

  test('later news waits for the next day, and comes without the old', async () => {
    await sendOn(0);
    await put(crew, 'certificates', medicalOf(crew));
    expect(await mailedOn(master, [0, 1])).toEqual([1]);
    expect(digestsTo(master)[1].text).toContain('ENG1');
    expect(digestsTo(master)[1].text).not.toContain('Pyrotechnics');
  });

  test('a mail that was refused goes out in the next round', async () => {
    server.mail.refuse();
    await sendOn(0).finally(() => server.mail.refuse(false));
    expect(await mailedOn(master, [0, 1])).toEqual([0]);
  });

  test('a process that dies while sending leaves the news for the next day', async () => {
    const hung = vi.spyOn(server.app.get(MailService), 'trySend');
    hung.mockImplementation((to) =>
      to === master.email ? new Promise(() => undefined) : Promise.resolve(false),
    );
    void sendOn(0);
    await vi.waitFor(
      () => expect(hung).toHaveBeenCalledWith(master.email, expect.anything()),
      30_000,
    );
    await server.restart();
    expect(await mailedOn(master, [0, 1, 2])).toEqual([1]);
  });
});

test('a threshold that passed while the server was down is mailed when it is back', async () => {
  await put(crew, 'certificates', medicalOf(crew, { expiresAt: inDays(92) }));
  expect(await mailedOn(crew, [0, 5, 6])).toEqual([5]);
  expect(readBy(crew)).toContain('in 87 days');
});
