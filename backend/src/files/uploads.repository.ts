import { Injectable } from '@nestjs/common';
import { UploadEntity } from '../database/entities/sync.ts';
import { Repository } from '../database/repository.ts';

@Injectable()
export class UploadsRepository extends Repository {
  find(orgId: string, fileKey: string) {
    return this.manager.findOneBy(UploadEntity, { orgId, fileKey });
  }

  /** A repeated upload keeps its first row, which records may already have taken their type from. */
  async add(upload: UploadEntity): Promise<UploadEntity> {
    const uploads = this.manager.getRepository(UploadEntity);
    await uploads.createQueryBuilder().insert().values(upload).orIgnore().execute();
    return uploads.findOneByOrFail({ fileKey: upload.fileKey });
  }
}
