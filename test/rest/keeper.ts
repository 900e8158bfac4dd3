import { randomUUID } from 'node:crypto';
import {
  acceptingAmendment,
  approvingRest,
  confirmingPlans,
  decidingAmendment,
  enteringRest,
  findingsIn,
  monthOf,
  readRestBooks,
  restMonthOf,
  signingRest,
  spanOfMonth,
  unlockingRest,
} from '@sternlight/domain';
import { deviceOf } from '../support/sync.ts';
import { cells } from './days.ts';

export const TODAY = '2025-03-20';
export const march = (day: number) => `2025-03-${String(day).padStart(2, '0')}`;

const newAct = () => ({ id: randomUUID(), at: new Date().toISOString() });
const signatureOf = (name) => ({ name, image: '', at: new Date().toISOString() });

/** A real device of `user`, doing to one person's rest what the screens do. Nothing syncs unasked. */
export async function keeperOf(server, user, vesselId, seafarer = user) {
  const device = await deviceOf(server, user);
  const { replica } = device;

  async function read(date = TODAY, today = TODAY) {
    const [vessel] = await replica.find('vessels', { where: { id: vesselId } });
    const span = spanOfMonth(monthOf(date));
    const [book] = await readRestBooks(replica, vessel, span, seafarer.member.id);
    const month = restMonthOf(book, today);
    return { vessel, book, month, day: month.days.find((each) => each.date === date) };
  }
  const doing = async (date, editsOf, today = TODAY) =>
    device.save(editsOf(await read(date, today)));
  const enter = (date, change, today = TODAY) =>
    doing(date, ({ book, day }) => enteringRest(book, day, change, today), today);
  const name = user.member.displayName;

  return {
    replica,
    read,
    enter,
    sync: () => device.sync(),
    day: async (date) => (await read(date)).day,
    mark: (date, hours, today = TODAY) => enter(date, { restCells: cells(hours) }, today),
    confirm: (date) => doing(date, ({ day }) => confirmingPlans([day])),
    approve: (date) => doing(date, ({ book, day }) => approvingRest(book, [day], newAct())),
    unlock: (date, reason) => doing(date, ({ day }) => unlockingRest(day, reason, newAct())),
    accept: (date) =>
      doing(date, ({ book, day }) => acceptingAmendment(book, day.waiting[0], TODAY, newAct)),
    decline: (date) =>
      doing(date, ({ day }) => [decidingAmendment(day.waiting[0], false, newAct())]),
    signMonth: (date = TODAY) =>
      doing(date, ({ book, month }) => [
        signingRest(book, month.recorded, randomUUID(), signatureOf(name)),
      ]),
    approveMonth: (date = TODAY) =>
      doing(date, ({ book, month }) =>
        approvingRest(book, month.recorded, { ...newAct(), signature: signatureOf(name) }),
      ),
    held: async () => (await replica.outbox.held()).map(({ problems }) => problems[0].message),
    findings: (today = TODAY) => findingsIn('rest', replica, today),
  };
}

/** Syncs devices in this order, and then once more so that all have heard the outcome. */
export async function arrive(...keepers) {
  for (const keeper of [...keepers, ...keepers]) await keeper.sync();
}
