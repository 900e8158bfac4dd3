import { Body, Controller, Get, Header, HttpCode, Post, Query, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  packResults,
  pullRequest,
  pushRequest,
  unpackReply,
  type PackedReply,
  type PullRequest,
  type PushRequest,
} from '@sternlight/domain';
import type { Response } from 'express';
import { Caller } from '../core/caller.ts';
import { RecordTables } from './record-tables.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly tables: RecordTables,
  ) {}

  @Post('push')
  @HttpCode(200)
  @ApiOperation({ summary: 'Hand in queued changes. Each operation is applied or held.' })
  async push(@Caller() caller: Caller, @Body({ schema: pushRequest }) request: PushRequest) {
    const reply = await this.sync.push(caller, request);
    return request.packed ? { ...reply, results: packResults(reply.results) } : reply;
  }

  @Get('pull')
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: 'Get the next page of records that changed since a cursor.' })
  async pull(
    @Caller() caller: Caller,
    @Query({ schema: pullRequest }) request: PullRequest,
    @Res({ passthrough: true }) response: Response,
  ) {
    const hangUp = new AbortController();
    response.on('close', () => response.writableEnded || hangUp.abort());
    const { records, ...page } = await this.sync.pull(caller, request, hangUp.signal);
    const names: PackedReply['names'] = {};
    for (const { table } of records) names[table] = this.tables.of[table].fields;
    // The database has already written each row as JSON.
    const rows = records.map(({ text }) => text).join();
    const packed = `{"rows":[${rows}],${JSON.stringify({ names, ...page }).slice(1)}`;
    return request.packed ? packed : unpackReply(JSON.parse(packed) as PackedReply);
  }
}
