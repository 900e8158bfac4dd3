import {
  formatDate,
  may,
  plusDays,
  tally,
  waitsFor,
  type Area,
  type AreaFinding,
  type CalendarDate,
  type Member,
  type Reason,
  type Vessel,
} from '@sternlight/domain';
import type { Letter } from '../mail/letter.ts';

/** Mail may be read over a satellite link, and the app has the whole list. */
const MOST_ENTRIES = 50;

const AREA_NAMES: Record<Area, string> = {
  maintenance: 'Maintenance',
  safety: 'Safety',
  certificates: 'Crew certificate',
  drills: 'Drill',
  risk: 'Risk assessment',
  rest: 'Hours of rest',
  documents: 'Document',
};

const REASONS: Record<Reason['code'], string> = {
  due: 'Due',
  expiry: 'Expires',
  service: 'Service due',
  survey: 'Survey due',
  review: 'Review due',
  dueHours: 'Engine hours',
  restBreach: 'Days in breach',
  restUnapproved: 'Days not approved',
  restUnrecorded: 'Days not recorded',
  restAmended: 'Amendments waiting',
  noReading: 'Its engine has no reading',
  noStart: 'When it was last done is not known',
  fault: 'A fault is open',
  highFault: 'A high-severity fault is open',
  awaitsMaster: 'Waiting for the Master’s signature',
  awaitsDpa: 'Waiting for the DPA’s signature',
  awaitsSignature: 'Waiting for your signature',
};

const relative = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });

/** Gives the date as well as the distance, since a mail may be read days later. */
function describe(reason: Reason, today: CalendarDate): string {
  const words = REASONS[reason.code];
  if ('days' in reason) {
    const date = formatDate(plusDays(today, reason.days));
    const expired = reason.code === 'expiry' && reason.days < 0;
    return `${expired ? 'Expired' : words} ${date}, ${relative.format(reason.days, 'day')}`;
  }
  if ('hours' in reason) {
    const hours = Number(Math.abs(reason.hours).toFixed(2));
    if (hours === 0) return `${words}: due now`;
    return `${words}: ${reason.hours > 0 ? `due in ${hours} h` : `${hours} h overdue`}`;
  }
  return 'count' in reason ? `${words}: ${reason.count}` : words;
}

function sumUp(news: readonly AreaFinding[], memberId: string): string {
  const overdue = tally(news).red;
  const waiting = news.filter((one) => one.level !== 'red' && waitsFor(memberId, one)).length;
  const counts = {
    overdue,
    'coming up': news.length - overdue - waiting,
    'waiting for you': waiting,
  };
  return Object.entries(counts)
    .flatMap(([words, count]) => (count > 0 ? `${count} ${words}` : []))
    .join(', ');
}

interface Setting {
  me: Member;
  members: Map<string, Member>;
  vessels: readonly Vessel[];
  today: CalendarDate;
  url: string;
}

/** Its subject and first lines show on lock screens, so they hold only counts. */
export function digestLetter(news: readonly AreaFinding[], setting: Setting): Letter {
  const { me, members, vessels, today, url } = setting;
  const inReach = vessels.filter((vessel) => may(setting, 'read', 'vessels', vessel));

  function detailOf({ area, title, memberId, vesselIds }: AreaFinding): string {
    const person = memberId && members.get(memberId)?.displayName;
    const names = inReach.filter(({ id }) => vesselIds.includes(id)).map(({ name }) => name);
    const place = names.length > 2 ? `${names.length} vessels` : names.join(', ');
    return [AREA_NAMES[area], person !== title && person, place].filter(Boolean).join(' · ');
  }

  return {
    subject: `New alerts: ${sumUp(news, me.id)}`,
    paragraphs: [
      `This is what has come up in your charge since your last digest, from the records that had reached the server by ${formatDate(today)}.`,
      ...(news.length > MOST_ENTRIES
        ? [`Here are the ${MOST_ENTRIES} most urgent of ${news.length}.`]
        : []),
    ],
    entries: news.slice(0, MOST_ENTRIES).map((finding) => ({
      title: finding.title,
      detail: detailOf(finding),
      status: describe(finding.reason, today),
      level: finding.level,
    })),
    action: { label: 'Open Alerts', url },
    footnote: 'To change your lead times or stop these emails, open Settings, then Reminders.',
  };
}
