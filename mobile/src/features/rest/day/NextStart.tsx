import {
  CELLS_PER_HOUR,
  isRestRecord,
  nextWorkStart,
  timeOfCell,
  type RestBook,
  type RestDay,
} from '@sternlight/domain';
import { Card, Facts, Section, Text } from '../../../components';
import { useMinute } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { formatHours } from '../../../utils/format';
import { shortDate } from '../words';

/** A call-out, a watch, a long watch and a long day. */
const WORK_HOURS = [1, 4, 6, 10];

interface Props {
  book: RestBook;
  /** The book's days as they are shown, and today among them. */
  days: readonly RestDay[];
  today: RestDay;
}

/** When work may begin again once today's marked work is over, by how long it is to last. */
export function NextStart({ book, days, today: { date, restCells } }: Props) {
  const { t } = useTranslation('rest');
  const clock = new Date(useMinute());
  const now = Math.floor((clock.getHours() + clock.getMinutes() / 60) * CELLS_PER_HOUR);
  const cell = Math.max(now, (restCells ?? []).lastIndexOf(false) + 1);
  const line = [
    ...days.filter((day) => day.state === 'recorded' || day.date === date),
    ...book.rows.filter((row) => row.vesselId !== book.vesselId && isRestRecord(row, date)),
  ];

  const startFor = (workHours: number) => {
    const start = nextWorkStart(line, { date, cell }, { splitRule: book.splitRule, workHours });
    if (!start) return null;
    const time = timeOfCell(start.cell);
    if (start.date !== date) return `${shortDate(start.date)} ${time}`;
    return start.cell === now ? t('next.now') : t('next.today', { time });
  };
  return (
    <Section title={t('next.title')}>
      <Card>
        <Text variant="label">{t('next.resting', { time: timeOfCell(cell) })}</Text>
        <Facts
          items={WORK_HOURS.map((hours) => ({
            label: t('next.work', { hours: formatHours(hours) }),
            value: startFor(hours),
          }))}
        />
      </Card>
    </Section>
  );
}
