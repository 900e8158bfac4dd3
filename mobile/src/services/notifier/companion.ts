import { byId, expiriesInCharge, planReminders, readReminderSettings } from '@sternlight/domain';
import { isComplete } from '../../database/replica';
import { onClock } from '../../utils/clock';
import { inTurns } from '../../utils/turns';
import { countSharers, sharersChanged } from '../session/identities';
import type { Companion, MemberSession } from '../session/types';
import { notifier } from './device';
import { Diary } from './diary';
import { messageOf } from './message';
import { DEVICE_STATE, offerToNotify } from './permission';

const PLANNED_FROM = [
  'certificates',
  'safetyItems',
  'documents',
  'members',
  'vessels',
  'reminderSettings',
  DEVICE_STATE,
];

/** One queue for everyone on the device, since they divide one limit. */
const inTurn = inTurns();

async function replan(session: MemberSession, diary: Diary): Promise<void> {
  const { replica, member } = session;
  const permission = await notifier.permission();
  // Part-way through a first pull, a renewal or the member's lead times may be yet to come.
  if (permission === 'unavailable' || !isComplete(await replica.inbox.position())) return;

  const expiries = await expiriesInCharge(replica, member.id);
  if (permission === 'askable' && expiries.some(({ updatedBy }) => updatedBy === member.id)) {
    offerToNotify(session).catch(console.error);
  }
  // Booked without permission, today's would count as fired and never be seen.
  if (permission !== 'granted') return diary.reconcile([], new Date());

  const [{ leadDays }, vessels, sharers, booked] = await Promise.all([
    readReminderSettings(replica, member.id),
    replica.find('vessels').then(byId),
    countSharers(),
    diary.read(),
  ]);
  const now = new Date();
  const audience = { member, vessels, shared: sharers > 0 };
  const plan = planReminders({ expiries, leadDays, booked, now, members: Math.max(sharers, 1) });
  const messages = plan.map((reminder) => messageOf(reminder, audience));
  await diary.reconcile(messages, now);
}

/** Announces midnight, a new time zone, and a permission changed in the system's settings. */
function watchDeviceState(session: MemberSession): () => void {
  let last: string | undefined;
  async function look() {
    const now = new Date();
    const state = [now.toDateString(), now.getTimezoneOffset(), await notifier.permission()].join();
    if (last && state !== last) session.announce([DEVICE_STATE]);
    last = state;
  }
  return onClock(() => void look().catch(console.error));
}

/** Keeps the device's notifications true to one member's records. */
export const remindersCompanion: Companion = {
  async run(session) {
    const { member, changed, ended } = session;
    const diary = new Diary(notifier, member.id);
    let queued = false;
    let latest = Promise.resolve();
    function queue() {
      if (queued) return;
      queued = true;
      latest = inTurn(async () => {
        queued = false;
        if (!ended.aborted) await replan(session, diary);
      }).catch(console.error);
    }

    const stops = [
      changed.listen((tables) => PLANNED_FROM.some((name) => tables.includes(name)) && queue()),
      sharersChanged.listen(queue),
      watchDeviceState(session),
    ];
    queue();
    if (!ended.aborted) await new Promise((resolve) => ended.addEventListener('abort', resolve));
    for (const stop of stops) stop();
    await latest;
  },

  forget: ({ member }) => inTurn(() => new Diary(notifier, member.id).clear()),
};
