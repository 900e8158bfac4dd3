import { threadsOf, type EntryThread, type TripLog } from '@sternlight/domain';
import type { Block, Column, Report, Row, TextStyle } from '../../services/reports';
import { flagName } from '../fleet/flags';
import { inOneLine } from '../../utils/inOneLine';
import {
  describeAddendum,
  describeClosing,
  describeEntry,
  describeLateness,
  describeTotals,
  describeWriting,
  shipTime,
  t,
  tripDate,
  tripName,
  type NameOf,
} from './words';

interface TripReportInput extends TripLog {
  nameOf: NameOf;
  /** The duration of an open trip runs until this instant. */
  now: string;
}

const COLUMNS = [
  { part: 'time', width: 102 },
  { part: 'phase', width: 48 },
  { part: 'position', width: 92 },
  { part: 'course', width: 36, align: 'right' },
  { part: 'speed', width: 38, align: 'right' },
  { part: 'weather', share: 2 },
  { part: 'seaState', width: 62 },
  { part: 'hours', width: 84 },
  { part: 'notes', share: 5 },
] as const;

const lines = (style: TextStyle, ...texts: (string | null)[]) =>
  texts.flatMap((text) => (text ? { text, style } : []));

function rowsOf({ entry, addenda }: EntryThread, { vessel, nameOf }: TripReportInput): Row[] {
  const says = { ...describeEntry(vessel, entry), phase: t(`phase.${entry.phase}`) };
  const isAddendum = entry.phase === 'addendum';
  const origin = isAddendum ? [describeLateness(entry), describeWriting(entry, nameOf)] : [];
  const cells = COLUMNS.map(({ part }) => ({
    content: [...lines('small', says[part]), ...(part === 'notes' ? lines('note', ...origin) : [])],
  }));
  return [
    {
      cells: [...cells, { content: lines('small', nameOf(entry.authorId)) }],
      look: isAddendum ? 'emphasised' : undefined,
    },
    ...addenda.map((addendum): Row => {
      const content = [
        ...lines('small', ...describeAddendum(vessel, addendum)),
        ...lines('note', inOneLine(describeLateness(addendum), describeWriting(addendum, nameOf))),
      ];
      return {
        cells: ['', ...lines('small', t('phase.addendum')), { content, span: COLUMNS.length - 1 }],
        look: 'emphasised',
      };
    }),
  ];
}

function particulars(input: TripReportInput): Block {
  const { vessel, trip, nameOf, now } = input;
  const totals = describeTotals(input, now);
  return {
    kind: 'facts',
    columns: 12,
    facts: [
      { label: t('report.vessel'), value: vessel.name, span: 3 },
      { label: t('report.flag'), value: flagName(vessel.flag), span: 2 },
      { label: t('report.imo'), value: vessel.imo ?? '' },
      { label: t('trip.from'), value: trip.from, span: 3 },
      { label: t('trip.to'), value: trip.to, span: 3 },
      { label: t('trip.startedAt'), value: shipTime(trip.startedAt, trip), span: 3 },
      { label: t('trip.personsAboard'), value: String(trip.personsAboard ?? ''), span: 3 },
      {
        label: t('trip.status'),
        value: describeClosing(trip, nameOf) ?? t('report.stillOpen'),
        span: 6,
      },
      { label: t('trip.duration'), value: totals.duration, span: 3 },
      { label: t('trip.distance'), value: totals.distance, span: 3 },
      { label: t('trip.hoursRun'), value: totals.hoursRun.replaceAll('\n', ', '), span: 6 },
    ],
  };
}

/** One trip's log, each addendum under the entry that it amends. */
export function tripReport(input: TripReportInput): Report {
  const { vessel, trip, entries } = input;
  const about = { vessel: vessel.name, trip: tripName(trip), date: tripDate(trip) };
  const title = t('report.name', about);
  const columns: Column[] = [
    ...COLUMNS.map(({ part, ...column }) => ({ ...column, title: t(`part.${part}`) })),
    { title: t('entry.author'), width: 68 },
  ];
  const blocks: Block[] = [
    particulars(input),
    { kind: 'paragraph', style: 'note', text: t('report.method') },
    { kind: 'table', columns, rows: threadsOf(entries).flatMap((each) => rowsOf(each, input)) },
  ];
  const subject = inOneLine(about.trip, about.date);
  return {
    title,
    sections: [{ title: t('title'), subject, orientation: 'landscape', footer: title, blocks }],
  };
}
