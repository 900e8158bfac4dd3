import { ascending, unpackEntry, type CalendarDate, type RestBook } from '@sternlight/domain';
import { Card, Section, Trail, type TrailEntry } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';
import { describeEntry, shortDate } from './words';

const t = i18n.getFixedT(null, 'rest');

interface Happening extends TrailEntry {
  at: string;
  by: string;
  days: readonly { date: CalendarDate }[];
}

const happeningsIn = (book: RestBook): Happening[] => [
  ...book.approvals.map(({ id, at, authorId, days }): Happening => {
    const [only, ...others] = days;
    const title =
      only && others.length === 0
        ? t('log.approvedDay', { date: shortDate(only.date) })
        : t('log.approvedDays', { count: days.length });
    return { id, at, days, title, by: authorId, icon: 'lock-closed', tone: 'green' };
  }),
  ...book.signatures.map(({ id, at, memberId, days }): Happening => {
    return { id, at, days, title: t('log.signed'), by: memberId, icon: 'pencil' };
  }),
  ...book.unlocks.map(({ id, at, authorId: by, date, reason }): Happening => {
    const title = t('log.unlocked', { date: shortDate(date) });
    return { id, at, by, title, days: [{ date }], body: reason, icon: 'lock-open', tone: 'amber' };
  }),
  ...book.amendments.flatMap(({ id, date, proposed, decision }): Happening[] => {
    if (!decision) return [];
    const { at, authorId: by, accepted } = decision;
    const title = t(accepted ? 'log.accepted' : 'log.declined', { date: shortDate(date) });
    const body = describeEntry(unpackEntry(proposed));
    return [{ id, at, by, title, body, days: [{ date }], icon: accepted ? 'checkmark' : 'close' }];
  }),
];

/** Who signed, approved, unlocked and decided what, newest first: in a book, or on one date of it. */
export function RestLog({ book, date }: { book: RestBook; date?: CalendarDate }) {
  const { nameOf } = useViewer();
  const entries = happeningsIn(book)
    .filter(({ days }) => !date || days.some((day) => day.date === date))
    .sort((a, b) => ascending(b.at, a.at))
    .map(({ at, by, days, ...entry }) => ({
      ...entry,
      caption: inOneLine(nameOf(by), formatDateTime(at)),
    }));
  if (entries.length === 0) return null;
  return (
    <Section title={t('log.title')}>
      <Card>
        <Trail entries={entries} />
      </Card>
    </Section>
  );
}
