import type { Database, Statement } from './database';
import { openSqlite } from './sqlite';

const NAME = 'sternlight-database';

type Job = { read: Statement } | { write: Statement[] };
type Request = Job & { type: 'request'; id: string };
type Reply = { type: 'reply'; id: string; rows?: unknown[]; error?: string };
type Message = Request | Reply | { type: 'ready' };

/** Applies a write once, even when it is sent again to a new owner after the old one closed. */
async function writeOnce(database: Database, id: string, statements: Statement[]) {
  try {
    await database.write([
      { sql: 'INSERT INTO batches (id) VALUES (?)', params: [id] },
      { sql: 'DELETE FROM batches WHERE seq < last_insert_rowid() - 1000' },
      ...statements,
    ]);
  } catch (error) {
    const [done] = await database.read({ sql: 'SELECT 1 FROM batches WHERE id = ?', params: [id] });
    if (!done) throw error;
  }
}

async function answer(owned: Promise<Database>, request: Request): Promise<Reply> {
  const reply = { type: 'reply', id: request.id } as const;
  try {
    const database = await owned;
    if ('read' in request) return { ...reply, rows: await database.read(request.read) };
    await writeOnce(database, request.id, request.write);
    return reply;
  } catch (error) {
    return { ...reply, error: error instanceof Error ? error.message : String(error) };
  }
}

/**
 * A page that closes or reloads gives up its lock at once, but its SQLite worker, if busy, keeps the
 * files for seconds more. Opening them then would fail, and expo-sqlite gets only one try a page.
 */
async function filesReleased(): Promise<void> {
  const worker = new Worker(new URL('./released.worker', window.location.href));
  await new Promise((done) => (worker.onmessage = worker.onerror = done));
  worker.terminate();
}

/**
 * Only one tab can have the browser's SQLite file open. The tab that holds a Web Lock owns it, the
 * others send it their statements, and the next in line takes over when it closes.
 */
export function connect(): Promise<Database> {
  const channel = new BroadcastChannel(NAME);
  const unanswered = new Map<string, { request: Request; settle: (reply: Reply) => void }>();
  let owned: Promise<Database> | undefined;

  const receive = (reply: Reply) => {
    unanswered.get(reply.id)?.settle(reply);
    unanswered.delete(reply.id);
  };
  const send = (request: Request) => {
    if (owned) void answer(owned, request).then(receive);
    else channel.postMessage(request);
  };
  const sendAgain = () => unanswered.forEach(({ request }) => send(request));

  channel.onmessage = ({ data }: MessageEvent<Message>) => {
    if (data.type === 'ready') sendAgain();
    else if (data.type === 'reply') receive(data);
    else if (owned) void answer(owned, data).then((reply) => channel.postMessage(reply));
  };

  void navigator.storage.persist();
  void navigator.locks.request(NAME, () => {
    owned = filesReleased().then(openSqlite);
    channel.postMessage({ type: 'ready' });
    sendAgain();
    return new Promise(() => undefined);
  });

  const run = async (job: Job) => {
    const request: Request = { ...job, type: 'request', id: crypto.randomUUID() };
    const reply = await new Promise<Reply>((settle) => {
      unanswered.set(request.id, { request, settle });
      send(request);
    });
    if (reply.error !== undefined) throw new Error(reply.error);
    return reply.rows;
  };

  return Promise.resolve({
    read: async <Row>(read: Statement) => (await run({ read })) as Row[],
    // The owner's own writes are never sent twice, so they need no note of having been applied.
    write: async (write) => (owned ? (await owned).write(write) : void (await run({ write }))),
  });
}
