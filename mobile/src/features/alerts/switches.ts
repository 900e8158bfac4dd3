import {
  changingReminders,
  LEAD_TIMES,
  readReminderSettings,
  type LeadTime,
  type ReminderSettings,
} from '@sternlight/domain';
import { currentSession } from '../../store/session';
import { inTurns } from '../../utils/turns';

const inTurn = inTurns();

/** The lead times are one field, so each switch starts from what the one before it saved. */
function change(choose: (settings: ReminderSettings) => Partial<ReminderSettings>) {
  const { replica, member, save } = currentSession();
  return inTurn(async () => {
    const settings = await readReminderSettings(replica, member.id);
    await save([changingReminders(settings, choose(settings))]);
  });
}

export const switchLead = (lead: LeadTime, on: boolean) =>
  change(({ leadDays }) => ({
    leadDays: LEAD_TIMES.filter((each) => (each === lead ? on : leadDays.includes(each))),
  }));

export const switchDigest = (digest: boolean) => change(() => ({ digest }));
