import { fold, formatDate, type JudgedFault, type SafetyItem } from '@sternlight/domain';
import type { Column, IconName, RecordCardProps } from '../../components';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { FaultPill, ItemPills } from './Pills';
import { mostUrgentFirst, type RegisterEntry } from './queries';

const t = i18n.getFixedT(null, 'safety');

/** Categories are free text, so an icon goes by a word in it. */
const ICONS: [word: string, IconName][] = [
  ['fire', 'flame-outline'],
  ['signal', 'radio-outline'],
  ['medic', 'medkit-outline'],
];

export const iconOf = ({ category }: SafetyItem): IconName =>
  ICONS.find(([word]) => fold(category).includes(word))?.[1] ?? 'help-buoy-outline';

function nearestDate({ item, nextServiceAt, verdicts: [first] }: RegisterEntry): string {
  if (nextServiceAt && first?.reason.code === 'service') {
    return t('status.service', { date: formatDate(nextServiceAt) });
  }
  return item.expiresAt ? t('status.expires', { date: formatDate(item.expiresAt) }) : '';
}

export const itemCard = (entry: RegisterEntry): RecordCardProps => ({
  title: entry.item.name,
  subtitle: [entry.item.location, nearestDate(entry)].filter(Boolean).join('\n'),
  icon: iconOf(entry.item),
  pill: <ItemPills entry={entry} />,
});

const textColumn = (field: 'name' | 'category' | 'location', flex = 1): Column<RegisterEntry> => ({
  title: t(`fields.${field}`),
  cell: ({ item }) => item[field],
  sortBy: ({ item }) => item[field] || null,
  flex,
});

function dateColumn(title: string, dateOf: (entry: RegisterEntry) => string | null) {
  const cell = (entry: RegisterEntry) => {
    const date = dateOf(entry);
    return date && formatDate(date);
  };
  return { title, cell, sortBy: dateOf };
}

export const itemColumns = (): Column<RegisterEntry>[] => [
  textColumn('name', 1.5),
  textColumn('category'),
  textColumn('location', 1.1),
  dateColumn(t('fields.expiresAt'), ({ item }) => item.expiresAt),
  dateColumn(t('fields.nextServiceAt'), ({ nextServiceAt }) => nextServiceAt),
  {
    title: t('fields.status'),
    cell: (entry) => <ItemPills entry={entry} />,
    compare: mostUrgentFirst,
    flex: 1.8,
  },
];

export const faultCard = (judged: JudgedFault): RecordCardProps => ({
  title: judged.title,
  subtitle: judged.fault.description,
  pill: <FaultPill judged={judged} />,
});

export const faultColumns = (): Column<JudgedFault>[] => [
  {
    title: t('fault.equipment'),
    cell: ({ title }) => title,
    sortBy: ({ title }) => title,
    flex: 1.5,
  },
  { title: t('fault.description'), cell: ({ fault }) => fault.description, flex: 2.5 },
  {
    title: t('fault.openedAt'),
    cell: ({ fault }) => formatDateTime(fault.openedAt),
    sortBy: ({ fault }) => fault.openedAt,
  },
  {
    title: t('fields.status'),
    cell: (judged) => <FaultPill judged={judged} />,
    compare: mostUrgentFirst,
  },
];
