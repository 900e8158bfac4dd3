import type { Viewer } from '../../access/policies.ts';
import type { RecordSource } from '../../records/query.ts';
import { byUrgency, type Level } from '../../status/finding.ts';
import { AREAS, findingsIn, type AreaFinding } from '../../status/survey.ts';
import type { CalendarDate } from '../calendar.ts';
import { monthOf } from '../rest/dates.ts';
import { isInChargeOf, waitsFor } from './charge.ts';
import { expiryAsFinding, findExpiries, type Expiry } from './expiries.ts';
import { thresholdsOf } from './plan.ts';

/** How a whole organisation stands on one day. */
export interface Outlook {
  today: CalendarDate;
  findings: readonly AreaFinding[];
  expiries: readonly Expiry[];
}

export async function readOutlook(source: RecordSource, today: CalendarDate): Promise<Outlook> {
  const findings = await Promise.all(AREAS.map((area) => findingsIn(area, source, today)));
  return { today, findings: findings.flat(), expiries: await findExpiries(source) };
}

/** How far each open matter had gone when a member last heard of it. Higher is worse. */
export type Told = Record<string, number>;

interface Matter {
  key: string;
  stage: number;
  finding: AreaFinding;
}

const STAGES: Record<Level, number> = { green: 0, amber: 1, red: 2 };

/** A finding about rest takes the id of its first day, which moves as days pass or are approved. */
function subjectOf({ area, table, id, memberId, vesselIds, date, reason }: AreaFinding): string {
  if (area !== 'rest') return id;
  const month = date && table !== 'restDays' ? monthOf(date) : '';
  return [memberId, ...vesselIds, reason.code, month].join('/');
}

function matterOf(finding: AreaFinding, memberId: string): Matter {
  const { level, reason } = finding;
  return {
    key: subjectOf(finding) + (waitsFor(memberId, finding) ? '/theirs' : ''),
    stage: reason.code === 'restBreach' ? reason.count : STAGES[level],
    finding,
  };
}

/**
 * What has crossed a threshold since a member was last told, most urgent first, and what they know
 * after that. It compares states and not days, so a day without mail loses nothing.
 */
export function digestFor(
  viewer: Viewer,
  leadDays: readonly number[],
  { today, findings, expiries }: Outlook,
  told: Told,
): { news: AreaFinding[]; told: Told } {
  // Until something has expired, the member's own lead times say when they hear of it.
  const due = findings
    .filter(({ level, reason }) => reason.code !== 'expiry' || level === 'red')
    .filter((finding) => isInChargeOf(viewer, finding))
    .map((finding) => matterOf(finding, viewer.me.id));
  const expiring = expiries
    .filter((expiry) => expiry.expiresAt >= today && isInChargeOf(viewer, expiry))
    .flatMap((expiry): Matter | [] => {
      const crossed = thresholdsOf(expiry, leadDays).filter(({ date }) => date <= today);
      const last = crossed.at(-1);
      if (!last) return [];
      const key = `${expiry.id}/${expiry.expiresAt}`;
      return { key, stage: -1 - last.daysLeft, finding: expiryAsFinding(expiry, today) };
    });

  const matters = [...due, ...expiring];
  return {
    news: matters
      .filter(({ key, stage }) => stage > (told[key] ?? -Infinity))
      .map(({ finding }) => finding)
      .sort(byUrgency),
    told: Object.fromEntries(matters.map(({ key, stage }) => [key, stage])),
  };
}
