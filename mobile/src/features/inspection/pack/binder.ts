import type { CalendarDate, Member, RecordSource, Vessel } from '@sternlight/domain';
import type { PackOrder } from '@sternlight/domain/inspection';
import type { Report } from '../../../services/reports';

/** Who makes a pack and when, and how far their device's records can be trusted. */
interface Making {
  now: string;
  by: string;
  syncedAt: string | null;
  waiting: number;
  /** The warning for a vessel that the shore has not heard from. */
  silence?: string;
}

export interface PackRequest extends PackOrder {
  vessel: Vessel;
  today: CalendarDate;
  making: Making;
}

/** What every part of a pack is made from. */
export interface Binder extends PackRequest {
  source: RecordSource;
  members: Member[];
  nameOf: (memberId: string) => string;
}

/** Each report that a part gives is one line of the contents. */
export type PartMaker = (binder: Binder) => Promise<Report[]>;
