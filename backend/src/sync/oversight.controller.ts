import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  handInDecision,
  historyRequest,
  type HandInDecision,
  type HistoryRequest,
} from '@sternlight/domain';
import { Caller } from '../core/caller.ts';
import { ContactsService } from './contacts.service.ts';
import { HandInsService } from './hand-ins.service.ts';
import { HistoryService } from './history.service.ts';

/** What only the server knows about the records: who changed them, and what has yet to arrive. */
@Controller()
export class OversightController {
  constructor(
    private readonly contacts: ContactsService,
    private readonly handIns: HandInsService,
    private readonly histories: HistoryService,
  ) {}

  @Get('history')
  @ApiOperation({ summary: 'Who changed some records, or lately did something on a vessel.' })
  history(@Caller() caller: Caller, @Query({ schema: historyRequest }) request: HistoryRequest) {
    return this.histories.list(caller, request);
  }

  @Get('sync/vessels')
  @ApiOperation({ summary: 'When each crewed vessel last synced.' })
  vessels(@Caller() caller: Caller) {
    return this.contacts.byVessel(caller);
  }

  @Get('sync/hand-ins')
  @ApiOperation({ summary: 'Work from deactivated members that waits for a decision.' })
  waiting(@Caller() caller: Caller) {
    return this.handIns.list(caller);
  }

  @Post('sync/hand-ins')
  @HttpCode(200)
  @ApiOperation({ summary: 'Accept or decline work from a deactivated member.' })
  decide(@Caller() caller: Caller, @Body({ schema: handInDecision }) decision: HandInDecision) {
    return this.handIns.decide(caller, decision);
  }
}
