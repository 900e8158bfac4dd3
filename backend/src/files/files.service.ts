import { Injectable } from '@nestjs/common';
import {
  byId,
  claimedType,
  FILE_REFUSALS,
  FILE_TABLES,
  may,
  type Person,
  type Upload,
} from '@sternlight/domain';
import { MembershipsRepository } from '../auth/accounts/memberships.repository.ts';
import type { Caller } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { SigningSecret } from '../core/signing-secret.ts';
import { LedgerService } from '../sync/ledger.service.ts';
import { typeOfContent } from './content-type.ts';
import { FileStore, type Arrival } from './file-store.ts';
import { UploadsRepository } from './uploads.repository.ts';

export type ReceivedFile = Arrival & Pick<Express.Multer.File, 'originalname' | 'mimetype'>;

const FILE_KEY = /^[\da-f]{64}$/;

@Injectable()
export class FilesService {
  constructor(
    private readonly store: FileStore,
    private readonly uploads: UploadsRepository,
    private readonly memberships: MembershipsRepository,
    private readonly ledger: LedgerService,
    private readonly secret: SigningSecret,
  ) {}

  async accept({ orgId, memberId }: Caller, file: ReceivedFile): Promise<Upload> {
    try {
      if (file.size === 0)
        throw new ApiError('invalid', { field: 'file', message: FILE_REFUSALS.empty });
      const type = await typeOfContent(file.path, claimedType(file.originalname, file.mimetype));
      if (!type)
        throw new ApiError('unsupported_type', { message: FILE_REFUSALS.unsupported_type });

      const fileKey = this.keyOf(memberId, file);
      await this.store.accept(file, fileKey);
      const facts = { mime: type.mime, sizeBytes: file.size, uploadedAt: new Date().toISOString() };
      return await this.uploads.add({ fileKey, orgId, memberId, ...facts });
    } finally {
      await this.store.discard(file);
    }
  }

  /** A file that the caller may not read is answered as one that does not exist. */
  async readable(caller: Caller, fileKey: string): Promise<Upload> {
    const me = await this.memberships.requireActive(caller);
    const upload = FILE_KEY.test(fileKey) && (await this.uploads.find(caller.orgId, fileKey));
    if (
      upload &&
      (upload.memberId === me.id || (await this.readsAnOwner(caller.orgId, me, fileKey)))
    ) {
      return upload;
    }
    throw new ApiError('not_found');
  }

  /** Nobody can guess it, yet the same member's same bytes get it again, even after a restore. */
  private keyOf(memberId: string, { sha256 }: Arrival): string {
    const digest = this.secret.digest('file', `${memberId}/${sha256}`);
    return Buffer.from(digest, 'base64url').toString('hex');
  }

  private async readsAnOwner(orgId: string, me: Person, fileKey: string): Promise<boolean> {
    const records = this.ledger.records(orgId);
    for (const table of FILE_TABLES) {
      const owners = await records.find(table, { where: { fileKey } });
      const id = owners.flatMap((owner) => ('memberId' in owner && owner.memberId) || []);
      const members = byId(id.length > 0 ? await records.find('members', { where: { id } }) : []);
      if (owners.some((owner) => may({ me, members }, 'read', table, owner))) return true;
    }
    return false;
  }
}
