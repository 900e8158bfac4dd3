import { Injectable } from '@nestjs/common';
import {
  judgeOf,
  may,
  type Change,
  type HandIn,
  type HandInDecision,
  type OperationResult,
} from '@sternlight/domain';
import { Any, type FindOptionsWhere } from 'typeorm';
import type { Caller } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { OperationEntity } from '../database/entities/sync.ts';
import type { LedgerRepository } from './ledger.repository.ts';
import { LedgerService } from './ledger.service.ts';

const MOST_LISTED = 500;

/** Oldest first, since later work may build on earlier. For those who manage members only. */
async function waiting(
  ledger: LedgerRepository,
  caller: Caller,
  where: FindOptionsWhere<OperationEntity> = {},
): Promise<HandIn[]> {
  if (!may(await ledger.viewer(caller.memberId), 'edit', 'members'))
    throw new ApiError('not_permitted');
  const operations = await ledger.manager.find(OperationEntity, {
    where: { ...where, orgId: caller.orgId, handedIn: true },
    order: { arrival: 'ASC' },
    take: MOST_LISTED,
  });
  return operations.map(({ memberId, opId, stamp, changes }) => ({
    memberId,
    opId,
    stamp,
    changes: JSON.parse(changes ?? '[]') as Change[],
  }));
}

/** The fleet manager's review of work that reached the server after its author was deactivated. */
@Injectable()
export class HandInsService {
  constructor(private readonly ledger: LedgerService) {}

  list(caller: Caller): Promise<HandIn[]> {
    return this.ledger.read(caller.orgId, (ledger) => waiting(ledger, caller));
  }

  /** Accepted work is judged as its author's, by their last role. What is still held stays listed. */
  decide(caller: Caller, { memberId, opIds, accept }: HandInDecision): Promise<OperationResult[]> {
    return this.ledger.transact(caller.orgId, async (book) => {
      const chosen = await waiting(book, caller, { memberId, opId: Any(opIds) });
      const stamped = accept
        ? chosen.map((each) => ({ ...each, stamp: Date.parse(each.stamp), again: true }))
        : [];
      const isApplied = ({ outcome }: OperationResult) => outcome === 'applied';
      const changes = stamped.flatMap((each) => each.changes);
      const judge = await judgeOf(book, { memberId, vouchedFor: true }, changes);
      const results = await judge(stamped, isApplied);
      const applied = results.filter(isApplied);

      const decided = { memberId, opId: Any((accept ? applied : chosen).map(({ opId }) => opId)) };
      await book.manager.update(OperationEntity, decided, {
        handedIn: false,
        decidedBy: caller.memberId,
      });
      return results;
    });
  }
}
