import {
  BadRequestException,
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { FILE_REFUSALS, MAX_FILE_BYTES } from '@sternlight/domain';
import type { StorageEngine } from 'multer';
import { MembershipsRepository } from '../auth/accounts/memberships.repository.ts';
import type { SignedRequest } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { FileStore } from './file-store.ts';

/** Room for a form's boundaries and headers. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = () => new ApiError('too_large', { message: FILE_REFUSALS.too_large });

export const noFile = () =>
  new ApiError('invalid', {
    field: 'file',
    message: 'Send one file, in the multipart field "file".',
  });

/** Streams an active member's upload to disk. */
@Injectable()
export class ReceiveFile implements NestInterceptor {
  private readonly multipart: NestInterceptor;

  constructor(
    store: FileStore,
    private readonly memberships: MembershipsRepository,
  ) {
    const storage: StorageEngine = {
      _handleFile: (_, { stream }, done) =>
        void store.receive(stream).then((arrival) => done(null, arrival), done),
      _removeFile: (_, file, done) => void store.discard(file).then(() => done(null), done),
    };
    const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };
    this.multipart = new (FileInterceptor('file', { storage, limits }))();
  }

  async intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<Required<SignedRequest>>();
    await this.memberships.requireActive(request.caller);
    if (Number(request.headers['content-length']) > MAX_FILE_BYTES + ENVELOPE_BYTES)
      throw tooLarge();
    try {
      return await this.multipart.intercept(context, next);
    } catch (error) {
      if (error instanceof PayloadTooLargeException) throw tooLarge();
      throw error instanceof BadRequestException || request.readableAborted ? noFile() : error;
    }
  }
}
