import { Injectable } from '@nestjs/common';
import { historyFor, type HistoryEntry, type HistoryRequest } from '@sternlight/domain';
import type { Caller } from '../core/caller.ts';
import { LedgerService } from './ledger.service.ts';

@Injectable()
export class HistoryService {
  constructor(private readonly ledger: LedgerService) {}

  /** Newest first. */
  list({ orgId, memberId }: Caller, request: HistoryRequest): Promise<HistoryEntry[]> {
    return this.ledger.read(orgId, async (ledger) => {
      const viewer = await ledger.viewer(memberId);
      return ledger.history.latest(request, (entries) => historyFor(viewer, request, entries));
    });
  }
}
