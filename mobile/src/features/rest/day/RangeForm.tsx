import { zodResolver } from '@hookform/resolvers/zod';
import {
  confirmingPlans,
  daysBetween,
  enteringRest,
  field,
  plusDays,
  readRestBooks,
  restDaysOf,
  sameEntry,
  type RestBook,
  type RestDay,
} from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ChoiceField, confirm, DateField, Form, notify } from '../../../components';
import { save } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { i18n, useTranslation } from '../../../i18n';
import { currentSession } from '../../../store/session';
import { shortDate } from '../words';
import { copying, usePatterns } from './usePatterns';

/** Half a year: longer than any rotation's leave. */
const MOST_DAYS = 186;

const range = z
  .object({ pattern: field.label, from: field.date, to: field.date })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => i18n.t('rest:range.backwards'),
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MOST_DAYS), {
    path: ['to'],
    error: () => i18n.t('rest:range.tooLong', { count: MOST_DAYS }),
  });

/** Gives a run of days one pattern: a week of watches, say, or a month of leave. */
export function RangeForm(props: { book: RestBook; day: RestDay; onDone: () => void }) {
  const { book, day, onDone } = props;
  const { t } = useTranslation('rest');
  const today = useToday();
  const patterns = [
    ...copying(day, t('pattern.thisDay', { date: shortDate(day.date) })),
    ...usePatterns(),
  ];
  const form = useForm({
    resolver: zodResolver(range),
    defaultValues: { pattern: patterns[0]?.value ?? '', from: day.date, to: plusDays(day.date, 6) },
  });

  const mayReplace = (count: number) =>
    count === 0 ||
    confirm({
      title: t('range.replace', { count }),
      message: t('range.replaceMessage'),
      confirmLabel: t('range.replaceConfirm'),
      danger: true,
    });

  async function fill({ pattern, ...span }: z.output<typeof range>) {
    const { replica, member } = currentSession();
    const hours = patterns.find(({ value }) => value === pattern)?.hours ?? {};
    const vessel = { id: book.vesselId, splitRule: book.splitRule };
    const open = (await readRestBooks(replica, vessel, span, book.memberId))
      .flatMap((each) => restDaysOf(each, today))
      .filter(({ locked }) => !locked);
    if (open.length === 0) throw new Error(t('range.allLocked'));

    const differs = (each: RestDay) => !sameEntry(each, { ...each, ...hours });
    const replaced = open.filter((each) => each.state === 'recorded' && differs(each));
    if (!(await mayReplace(replaced.length))) return false;

    const asPlanned = open.filter((each) => each.date <= today && !differs(each));
    await save(
      ...open.flatMap((each) => enteringRest(book, each, hours, today)),
      ...(member.id === book.memberId ? confirmingPlans(asPlanned) : []),
    );
    notify.success(t('range.done', { count: open.length }));
    onDone();
  }

  return (
    <Form form={form} submitLabel={t('range.submit')} onSubmit={fill}>
      <ChoiceField
        control={form.control}
        name="pattern"
        label={t('range.pattern')}
        options={patterns}
      />
      <DateField control={form.control} name="from" label={t('range.from')} />
      <DateField control={form.control} name="to" label={t('range.to')} hint={t('range.hint')} />
    </Form>
  );
}
