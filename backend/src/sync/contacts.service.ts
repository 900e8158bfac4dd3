import { Injectable } from '@nestjs/common';
import { crewOf, isAshore, may, type VesselContact } from '@sternlight/domain';
import { Any, EntityManager } from 'typeorm';
import type { Caller } from '../core/caller.ts';
import { ContactEntity } from '../database/entities/sync.ts';
import { LedgerService } from './ledger.service.ts';

/** Silence is measured in days, so a pull need not cost a write more often than this. */
const NOTE_EVERY_MS = 5 * 60_000;

/** Knows when each vessel was last heard from. */
@Injectable()
export class ContactsService {
  private readonly noted = new Map<string, number>();

  constructor(
    private readonly manager: EntityManager,
    private readonly ledger: LedgerService,
  ) {}

  async note(memberId: string): Promise<void> {
    const now = new Date();
    if (now.getTime() - (this.noted.get(memberId) ?? 0) < NOTE_EVERY_MS) return;
    this.noted.set(memberId, now.getTime());
    const contact = { memberId, syncedAt: now.toISOString() };
    // A full disk must not stop people from reading.
    await this.manager.upsert(ContactEntity, contact, ['memberId']).catch(() => undefined);
  }

  /** Shore staff do not count, even when assigned: their syncing says nothing of the vessel's link. */
  byVessel({ orgId, memberId }: Caller): Promise<VesselContact[]> {
    return this.ledger.read(orgId, async (ledger) => {
      const viewer = await ledger.viewer(memberId);
      const seafarers = (await ledger.members()).filter(
        ({ role, active }) => active && !isAshore(role),
      );
      const latestFirst = await ledger.manager.find(ContactEntity, {
        where: { memberId: Any(seafarers.map(({ id }) => id)) },
        order: { syncedAt: 'DESC' },
      });
      return [...new Set(seafarers.flatMap(({ vesselIds }) => vesselIds))]
        .filter((id) => may(viewer, 'read', 'vessels', { id }))
        .map((vesselId) => {
          const crew = new Set(crewOf(vesselId, seafarers).map(({ id }) => id));
          return {
            vesselId,
            syncedAt: latestFirst.find((each) => crew.has(each.memberId))?.syncedAt ?? null,
          };
        });
    });
  }
}
