import { Injectable } from '@nestjs/common';
import {
  historyFor,
  type Effect,
  type HistoryEntry,
  type HistoryRequest,
} from '@sternlight/domain';
import { ArrayOverlap } from 'typeorm';
import type { Caller } from '../core/caller.ts';
import { OperationEntity } from '../database/entities/sync.ts';
import { LedgerService } from './ledger.service.ts';

/** How many operations are looked through for those that the caller may read. */
const LOOK_BACK = 500;

@Injectable()
export class HistoryService {
  constructor(private readonly ledger: LedgerService) {}

  /** Newest first. */
  list({ orgId, memberId }: Caller, request: HistoryRequest): Promise<HistoryEntry[]> {
    const { ids, vesselId, limit } = request;
    return this.ledger.read(orgId, async (ledger) => {
      const viewer = await ledger.viewer(memberId);
      const operations = await ledger.manager.find(OperationEntity, {
        where: ids ? { orgId, recordIds: ArrayOverlap(ids) } : { orgId, vesselId },
        order: { stamp: 'DESC', arrival: 'DESC' },
        take: LOOK_BACK,
      });
      const entries = operations.map(({ memberId, stamp, receivedAt, changes }) => ({
        memberId,
        at: stamp,
        receivedAt,
        effects: JSON.parse(changes) as Effect[],
      }));
      return historyFor(viewer, request, entries).slice(0, limit);
    });
  }
}
