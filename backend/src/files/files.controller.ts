import { Controller, Get, Param, Post, Res, UploadedFile, UseInterceptors } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { safeFileName } from '@sternlight/domain';
import type { Response } from 'express';
import * as z from 'zod';
import { Answers } from '../core/answers.ts';
import { Caller } from '../core/caller.ts';
import { ApiError } from '../core/errors.ts';
import { FileStore } from './file-store.ts';
import { FilesService, type ReceivedFile } from './files.service.ts';
import { noFile, ReceiveFile } from './receive-file.interceptor.ts';

const storedFile = z.object({ fileKey: z.string(), mime: z.string(), sizeBytes: z.int() });

type SendFailure = NodeJS.ErrnoException & { status?: number };

function inCatalogue(failure: SendFailure): Error {
  if (failure.status === 404) return new ApiError('not_found');
  if (failure.status === 416) return new ApiError('bad_range');
  return failure.status === 412 ? new ApiError('invalid') : failure;
}

@Controller('files')
export class FilesController {
  constructor(
    private readonly files: FilesService,
    private readonly store: FileStore,
  ) {}

  @Post()
  @UseInterceptors(ReceiveFile)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: { required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
  })
  @Answers(201, 'Store a file of up to 50 MB, for a record to cite by its key.', storedFile)
  async upload(@Caller() caller: Caller, @UploadedFile() file?: ReceivedFile) {
    if (!file) throw noFile();
    return storedFile.parse(await this.files.accept(caller, file));
  }

  @Get(':fileKey')
  @Answers(200, 'Download a file, or a Range of it, if you uploaded it or may read its record.')
  async download(
    @Caller() caller: Caller,
    @Param('fileKey') key: string,
    @Res() response: Response,
  ) {
    const { fileKey, mime } = await this.files.readable(caller, key);
    const headers = {
      'Content-Type': mime,
      'Content-Disposition': `attachment; filename="${safeFileName('', mime)}"`,
      'Content-Security-Policy': "sandbox; default-src 'none'",
      // Compressing would shift the bytes that a range counts.
      'Cache-Control': 'no-store, no-transform',
    };
    const failure = await new Promise<SendFailure | undefined>((done) =>
      response.sendFile(fileKey, { root: this.store.folder, headers }, done),
    );
    if (failure && !response.headersSent && failure.code !== 'ECONNABORTED')
      throw inCatalogue(failure);
  }
}
