import {
  formatDate,
  type Expiry,
  type Reminder,
  type Threshold,
  type Vessel,
} from '@sternlight/domain';
import { i18n } from '../../i18n';
import { describeReason } from '../../utils/describeReason';
import { inOneLine } from '../../utils/inOneLine';

const t = i18n.getFixedT(null, 'alerts', 'notification');

const MOST_LINES = 3;

/** Whom a notification is for, and where it is shown. */
export interface Audience {
  member: { id: string; displayName: string };
  vessels: Map<string, Vessel>;
  shared: boolean;
}

/** An id says whose reminder it is and where it leads, because a tap hands back nothing else. */
function idOf({ at, thresholds: [first, second] }: Reminder, memberId: string): string {
  return [memberId, at, first.date, second ? '' : first.expiry.id].join('_');
}

export function targetOf(id: string) {
  const [memberId, , date = '', itemId] = id.split('_');
  return { memberId, date, itemId };
}

/** Anyone can read a lock screen, so it never says which certificate, or which shipmate's. */
function nameOf({ title, memberId }: Expiry, { member }: Audience): string {
  if (!memberId) return title;
  return t(memberId === member.id ? 'ownCertificate' : 'crewCertificate');
}

const timeLeft = ({ daysLeft }: Threshold) => describeReason({ code: 'expiry', days: daysLeft });

function wordsOf({ thresholds }: Reminder, audience: Audience) {
  const { member, vessels, shared } = audience;
  if (shared)
    return { title: t('sharedTitle', { name: member.displayName }), body: t('sharedBody') };

  const [first, second] = thresholds;
  if (!second) {
    const [vesselId = '', another] = first.expiry.vesselIds;
    const place = !another && vessels.get(vesselId)?.name;
    const body = inOneLine(timeLeft(first), formatDate(first.expiry.expiresAt), place);
    return { title: nameOf(first.expiry, audience), body };
  }
  const lines = thresholds
    .slice(0, MOST_LINES)
    .map((threshold) => inOneLine(nameOf(threshold.expiry, audience), timeLeft(threshold)));
  const count = thresholds.length;
  if (count > MOST_LINES) lines.push(t('more', { count: count - MOST_LINES }));
  return { title: t('several', { count }), body: lines.join('\n') };
}

export const messageOf = (reminder: Reminder, audience: Audience) => ({
  id: idOf(reminder, audience.member.id),
  at: reminder.at,
  keys: reminder.thresholds.map(({ key }) => key),
  ...wordsOf(reminder, audience),
});

export type Message = ReturnType<typeof messageOf>;
