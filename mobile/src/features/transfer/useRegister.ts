import type { Member, Vessel } from '@sternlight/domain';
import { registers } from '@sternlight/domain/transfer';
import { useDownloaded } from '../../hooks/useDownloaded';
import { useToday } from '../../hooks/useToday';
import type { KindView } from './kinds';

/** One register of a vessel, or some people's certificates. */
export interface Subject extends KindView {
  vessel: Vessel | null;
  holders: readonly Member[];
  /** The vessel's name, or the person's. */
  owner: string;
}

/** Undefined until the first download has ended: half a register would be imported twice. */
export function useRegister({ kind, vessel, holders }: Subject) {
  const today = useToday();
  const people = holders.map(({ id, displayName }) => ({ key: id, name: displayName }));
  return useDownloaded(['transfer', kind, vessel, people, today], (source) =>
    registers[kind]({ source, vessel, people, today, now: () => new Date().toISOString() }),
  );
}
