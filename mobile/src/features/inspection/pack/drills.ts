import { byUrgency, drillDate, readDrillSchedule, readHeldDrills } from '@sternlight/domain';
import { i18n } from '../../../i18n';
import type { Block } from '../../../services/reports';
import type { Binder, PartMaker } from './binder';
import { chapter, day, listing, spanOf, status, strong, t } from './pieces';

async function schedule({ source, vessel, today }: Binder): Promise<Block> {
  const rows = (await readDrillSchedule(source, [vessel.id], today))
    .sort(byUrgency)
    .map(({ type, last, nextDueAt, ...verdict }) => ({
      cells: [
        strong(type.name),
        type.source,
        i18n.t('drills:every', { count: type.intervalDays }),
        day(last && drillDate(last)),
        day(nextDueAt),
        status([verdict]),
      ],
    }));
  const columns = { drill: 0, source: 0, interval: 90, lastHeld: 80, nextDue: 80, status: 110 };
  return listing(columns, rows, t('drills.none'));
}

async function record({ source, vessel, from, to, nameOf }: Binder): Promise<Block[]> {
  const held = await readHeldDrills(source, [vessel.id], from, to);
  if (held.length === 0) return [{ kind: 'paragraph', text: t('drills.noneHeld') }];
  const where = { drillRecordId: held.map((drill) => drill.record.id) };
  const signatures = await source.find('drillSignatures', { where });
  const { drillsReport } = await import('../../drills/drillsReport');
  const { sections } = drillsReport({ vessel, held, signatures, nameOf });
  return sections.flatMap(({ blocks }) => blocks);
}

export const drills: PartMaker = async (binder) => [
  chapter(binder, {
    title: t('parts.drills'),
    subject: binder.vessel.name,
    orientation: 'landscape',
    blocks: [
      { kind: 'heading', text: t('drills.schedule', { date: day(binder.today) }) },
      await schedule(binder),
      { kind: 'heading', text: t('drills.held', { span: spanOf(binder) }) },
      ...(await record(binder)),
    ],
  }),
];
