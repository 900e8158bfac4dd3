import {
  alphabetically,
  ascending,
  byUrgency,
  findFaults,
  groupBy,
  judgeSafetyItems,
  type FaultLog,
  type JudgedFault,
  type JudgedSafetyItem,
  type Query,
  type SafetyItem,
  type Verdict,
} from '@sternlight/domain';
import { useDownloaded } from '../../hooks/useDownloaded';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

/** A line of the register. */
export interface RegisterEntry extends JudgedSafetyItem {
  /** One verdict for each open fault. */
  faults: Verdict[];
  /** The most urgent of its dates and faults, if it has any. */
  verdict: Verdict | undefined;
}

type Judged = Pick<RegisterEntry, 'verdict'>;

/** Whatever has nothing to fall due comes last. */
export const mostUrgentFirst = ({ verdict: a }: Judged, { verdict: b }: Judged): number =>
  a && b ? byUrgency(a, b) : Number(!a) - Number(!b);

export function useRegister(where: Query<SafetyItem>['where']): RegisterEntry[] | undefined {
  const today = useToday();
  return useDownloaded(['safetyRegister', where, today], async (source) => {
    const items = await source.find('safetyItems', { where });
    const vesselId = [...new Set(items.map((item) => item.vesselId))];
    const [judged, open] = await Promise.all([
      judgeSafetyItems(source, items, today),
      findFaults(source, { where: { vesselId, status: 'open' } }),
    ]);
    const byItem = groupBy(open, ({ fault }) => fault.itemId);
    return judged
      .map((entry) => {
        const faults = byItem.get(entry.item.id)?.flatMap(({ verdict }) => verdict ?? []) ?? [];
        return { ...entry, faults, verdict: [...entry.verdicts, ...faults].sort(byUrgency)[0] };
      })
      .sort((a, b) => mostUrgentFirst(a, b) || alphabetically(a.item.name, b.item.name));
  });
}

const theOne = <Found>(found: Found[] | undefined) => found && (found[0] ?? null);

export const useRegisterEntry = (id: string) => theOne(useRegister({ id }));

/** Open ones first, the worst on top, and otherwise the newest first. */
export const useFaults = (where: Query<FaultLog>['where']): JudgedFault[] | undefined =>
  useDownloaded(['faults', where], async (source) =>
    (await findFaults(source, { where })).sort(
      (a, b) => mostUrgentFirst(a, b) || ascending(b.fault.openedAt, a.fault.openedAt),
    ),
  );

export const useFault = (id: string) => theOne(useFaults({ id }));

/** Newest first, the voided among them. */
export const useServices = (itemId: string) =>
  useRecords('safetyServices', {
    withDeleted: true,
    where: { itemId },
    orderBy: 'doneAt',
    descending: true,
  });
