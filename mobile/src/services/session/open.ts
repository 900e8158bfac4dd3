import { TABLES } from '@sternlight/domain';
import { credentialsOf, memberApi, publicApi } from '../../api/client';
import { syncTransport } from '../../api/sync';
import { connect } from '../../database/connection';
import type { Database } from '../../database/database';
import { openReplica } from '../../database/replica';
import { afterDrawing } from '../../utils/afterDrawing';
import { newId } from '../../utils/ids';
import { Signal } from '../../utils/signal';
import { SyncClient } from '../sync/client';
import { SyncLoop, type Link } from '../sync/loop';
import { watchDevice } from '../sync/triggers';
import { inOneTab, joinTabs } from '../tabs';
import { SESSION_DEFAULTS, vaultOf } from '../tokens';
import { companions } from './companions';
import { SharedReads } from './sharedReads';
import type { Identity, MemberSession } from './types';

/** One tab runs the sync loop. All of them hear what it does, and may ask things of it. */
type TabNews = { changed: readonly string[] } | { link: Link } | { ask: 'wake' | 'restart' };

export const serverAt = (baseURL: string) => publicApi({ ...SESSION_DEFAULTS, baseURL });

let connection: Promise<Database> | undefined;

/** Opens a member's records and starts syncing them. It needs neither a network nor a token. */
export async function openSession(
  identity: Identity,
  onEnded: () => void,
  { transportOf = syncTransport, beside = companions } = {},
): Promise<MemberSession> {
  const { member, serverUrl } = identity;
  const database = await (connection ??= connect());
  const replica = await openReplica(database, member.id, newId);
  const reads = new SharedReads(replica);
  const server = serverAt(serverUrl);
  const credentials = credentialsOf(member.id, server, vaultOf(member.id), onEnded);
  const api = memberApi(server, credentials);
  const client = new SyncClient(replica, transportOf(api), { now: () => new Date(), newId });
  const loop = new SyncLoop(client, (link) => tellAll({ link }));
  const ending = new AbortController();
  const name = `sync-${member.id}`;

  const hear = (news: TabNews) => {
    if ('changed' in news) session.changed.send(news.changed);
    else if ('link' in news) session.link.send(news.link);
    else loop[news.ask]();
  };
  const tabs = joinTabs(name, ending.signal, hear);
  const tellAll = (news: TabNews) => {
    hear(news);
    tabs.tellOthers(news);
  };

  const session: MemberSession = {
    ...identity,
    api,
    credentials,
    database,
    replica,
    reads,
    changed: new Signal(),
    link: new Signal(),
    ended: ending.signal,
    announce: (changed) => tellAll({ changed }),
    syncNow: () => tellAll({ ask: 'wake' }),
    save: (edits) => client.save(edits).then(() => void afterDrawing().then(session.syncNow)),
    saveEach: (actions) => client.saveEach(actions).then(session.syncNow),
    async close() {
      ending.abort();
      await running;
      reads.forget(TABLES);
    },
    async forget() {
      // Once the session is closed, the lock comes free only when no tab is storing a page.
      if (ending.signal.aborted) await inOneTab(name, new AbortController().signal, async () => {});
      await replica.inbox.clear();
      await Promise.all(companions.map((companion) => companion.forget(session)));
      session.announce(TABLES);
    },
  };

  // It hears first, so that no other listener can be given an answer from before the change.
  session.changed.listen((tables) => reads.forget(tables));
  client.changed.listen(session.announce);
  session.link.listen(({ state }) => {
    if (state === 'deactivated') void session.forget();
  });
  watchDevice(serverUrl, ending.signal, {
    networkChange: () => tellAll({ ask: 'restart' }),
    foreground: session.syncNow,
  });
  session.syncNow();
  const running = inOneTab(name, ending.signal, async () => {
    // The tab that synced until now may have closed between storing a page and telling of it.
    session.announce(TABLES);
    await Promise.all([...beside.map((each) => each.run(session)), loop.run(ending.signal)]);
  });
  return session;
}
