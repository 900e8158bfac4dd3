import type {
  CalendarDate,
  RestBreachCode,
  RestRecord,
  Signature,
  SplitRule,
} from '@sternlight/domain';

/** One vessel's month, for one person or the whole crew. */
export interface RestSheetInput {
  /** `flag` is the State's name, not its code. */
  vessel: { name: string; imo: string | null; flag: string };
  /** `YYYY-MM`. */
  month: string;
  /** The governing law or agreement. When empty, the sheet names MLC and STCW. */
  law: string;
  splitRule: SplitRule;
  today: CalendarDate;
  people: readonly SheetPerson[];
}

export interface SheetPerson {
  name: string;
  rank: string;
  watchkeeper: boolean;
  /** Their record on this vessel, without plans: the month and `REST_CONTEXT_DAYS` around it. */
  days: readonly SheetDay[];
  /** Their record on other vessels over the same dates. */
  elsewhere?: readonly RestRecord[];
  seafarerSignature: Signature | null;
  masterSignature: Signature | null;
}

/** An approved day's `restCells` are those that the Master approved. */
export interface SheetDay extends RestRecord {
  leave?: boolean;
  comment?: string;
  approval?: SheetApproval | null;
  /** A later edit of this approved day waits for the Master. */
  amendmentWaiting?: boolean;
}

export interface SheetApproval {
  /** The Master's name. */
  by: string;
  at: string;
  /** The reading and the verdict that the Master saw. */
  splitRule: SplitRule;
  breaches: readonly RestBreachCode[];
}
