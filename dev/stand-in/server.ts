import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import {
  creating,
  pullRequest,
  pushRequest,
  SyncStopped,
  type DraftOf,
  type ErrorCode,
  type PullRequest,
} from '@sternlight/domain';
import { MemoryLedger } from './ledger.ts';

/** What goes wrong on the way to a server. A lost reply comes after the server has done the work. */
export type Fault = 'lost_request' | 'lost_reply' | 'captive_portal' | 'overloaded' | 'throttled';

interface Caller {
  ledger: MemoryLedger;
  memberId: string;
}

function reply(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

const refuse = (
  response: ServerResponse,
  status: number,
  code: ErrorCode,
  message: string = code,
) => reply(response, status, { error: { code, message } });

const FAULTS: Record<Fault, (response: ServerResponse) => void> = {
  lost_request: (response) => response.destroy(),
  lost_reply: (response) => response.destroy(),
  captive_portal: (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Marina Wi-Fi</h1>'),
  overloaded: (response) => response.writeHead(502).end('Bad Gateway'),
  throttled: (response) => refuse(response, 429, 'rate_limited'),
};

/** A sync server in memory, with the two sync routes, that fails on demand. */
export async function startStandIn() {
  const ledgers = new Map<string, MemoryLedger>();
  const callers = new Map<string | undefined, Caller>();
  const news = new EventEmitter().setMaxListeners(0);
  const faults: Fault[] = [];

  async function pull({ ledger, memberId }: Caller, request: PullRequest) {
    const signal = AbortSignal.timeout((request.wait ?? 0) * 1000);
    for (;;) {
      const woken = once(news, 'write', { signal }).catch(() => undefined);
      const page = await ledger.pull(memberId, request);
      if (page.records.length > 0 || page.more || page.reset || !(await woken)) return page;
    }
  }

  async function route(caller: Caller, request: IncomingMessage) {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    if (pathname === '/sync/pull')
      return pull(caller, pullRequest.parse(Object.fromEntries(searchParams)));
    const body = request.headers['content-encoding'] ? request.pipe(createGunzip()) : request;
    const answer = await caller.ledger.push(caller.memberId, pushRequest.parse(await json(body)));
    news.emit('write');
    return answer;
  }

  const server = createServer((request, response) => {
    const fault = faults.shift();
    const caller = callers.get(request.headers.authorization);
    if (fault && fault !== 'lost_reply') return FAULTS[fault](response);
    if (!caller) return refuse(response, 401, 'unauthenticated');
    route(caller, request).then(
      (body) => (fault ? FAULTS[fault](response) : reply(response, 200, body)),
      (error: Error) =>
        error instanceof SyncStopped
          ? refuse(response, error.code === 'deactivated' ? 403 : 409, error.code)
          : refuse(response, 400, 'invalid', error.message),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,

    /** The next requests meet these faults, one each. */
    failNext: (...next: Fault[]) => void faults.push(...next),

    /** Adds a member to an organisation, which is made if it is new, and gives them a token. */
    async enrol(orgId: string, person: Omit<DraftOf<'members'>, 'userId'>) {
      const [id, accessToken] = [randomUUID(), randomUUID()];
      const edits = [creating('members', id, { ...person, userId: randomUUID() })];
      let ledger = ledgers.get(orgId);
      if (!ledger) {
        ledgers.set(orgId, (ledger = new MemoryLedger({ now: Date.now, newId: randomUUID })));
        edits.push(
          creating('organisations', orgId, {
            name: 'Stand-in',
            createdAt: new Date().toISOString(),
          }),
        );
      }
      await ledger.enter(id, edits);
      callers.set(`Bearer ${accessToken}`, { ledger, memberId: id });
      news.emit('write');
      return { accessToken, member: { ...person, id, orgId } };
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
