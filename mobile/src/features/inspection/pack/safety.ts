import {
  byId,
  findFaults,
  groupBy,
  judgeSafetyItems,
  safetyItemName,
  type JudgedFault,
  type SafetyItem,
} from '@sternlight/domain';
import { i18n } from '../../../i18n';
import type { Block } from '../../../services/reports';
import { wallClock } from '../../../utils/format';
import { inOneLine } from '../../../utils/inOneLine';
import type { Binder, PartMaker } from './binder';
import {
  asOf,
  byText,
  chapter,
  day,
  dayOf,
  listing,
  noted,
  spanOf,
  status,
  strong,
  t,
  voidable,
  WIDTH,
} from './pieces';

const { date } = WIDTH;

/** An item with an open fault is not in order, whatever its dates say. */
async function register(binder: Binder, items: SafetyItem[], faults: JudgedFault[]) {
  const listed = items.filter(({ deleted }) => !deleted).sort(byText(safetyItemName));
  const faultsOf = groupBy(faults, ({ fault }) => fault.itemId);
  const rows = (await judgeSafetyItems(binder.source, listed, binder.today)).map(
    ({ item, lastServicedAt, nextServiceAt, verdicts }) => ({
      cells: [
        noted(strong(item.name), inOneLine(item.location, item.serial)),
        day(lastServicedAt),
        day(nextServiceAt),
        day(item.expiresAt),
        status(
          [...verdicts, ...(faultsOf.get(item.id) ?? []).map(({ verdict }) => verdict)],
          t('safety.undated'),
        ),
      ],
    }),
  );
  const columns = { item: 0, lastService: date, nextService: date, expires: date };
  return listing({ ...columns, status: WIDTH.status }, rows, t('safety.none'));
}

async function services(binder: Binder, items: SafetyItem[]): Promise<Block> {
  const { source, vessel, from, to, nameOf } = binder;
  const known = byId(items);
  const done = await source.find('safetyServices', {
    withDeleted: true,
    where: { vesselId: vessel.id },
    range: { field: 'doneAt', from, to },
    orderBy: 'doneAt',
  });
  const rows = done.flatMap((service) => {
    const item = known.get(service.itemId);
    return voidable(service, binder, [
      day(service.doneAt),
      noted(item?.name ?? '', item?.location),
      noted(
        inOneLine(i18n.t(`records:values.work.${service.work}`), service.provider),
        service.notes,
      ),
      nameOf(service.authorId),
    ]);
  });
  return listing({ date, item: 0, work: 0, by: WIDTH.status }, rows, t('safety.noServices'));
}

/** Those that were open at any time in the period, and all that still are. */
function faultLog({ from, to, nameOf }: Binder, faults: JudgedFault[]): Block {
  const rows = faults
    .filter(
      ({ fault: { openedAt, closedAt, updatedAt }, verdict }) =>
        verdict ??
        (wallClock(openedAt).date <= to && wallClock(closedAt ?? updatedAt).date >= from),
    )
    .map(({ fault, title, verdict }) => ({
      cells: [
        noted(dayOf(fault.openedAt), nameOf(fault.authorId)),
        { content: [strong(title), fault.description] },
        i18n.t(`records:values.severity.${fault.severity}`),
        fault.resolution ?? '–',
        verdict
          ? status([verdict])
          : noted(
              t('safety.closed', { date: dayOf(fault.closedAt) }),
              nameOf(fault.closedById ?? ''),
            ),
      ],
    }));
  const columns = { opened: date, fault: 0, severity: 46, resolution: 140, status: WIDTH.status };
  return listing(columns, rows, t('safety.noFaults'));
}

export const safety: PartMaker = async (binder) => {
  const where = { vesselId: binder.vessel.id };
  const [items, faults] = await Promise.all([
    binder.source.find('safetyItems', { where, withDeleted: true }),
    findFaults(binder.source, { where, orderBy: 'openedAt' }),
  ]);
  const span = spanOf(binder);
  const blocks: Block[] = [
    await register(binder, items, faults),
    { kind: 'heading', text: t('safety.services', { span }) },
    await services(binder, items),
  ];
  return [
    chapter(binder, { title: t('safety.register'), subject: asOf(binder), blocks }),
    chapter(binder, {
      title: t('safety.faults'),
      subject: span,
      blocks: [faultLog(binder, faults)],
    }),
  ];
};
