import assert from 'node:assert/strict';
import { startClient } from '../../dev/device.ts';
import { credentialsOf, memberApi, publicApi } from '../../mobile/src/api/client.ts';
import { syncTransport } from '../../mobile/src/api/sync.ts';
import { linkOf } from './network.ts';

class Crash extends Error {}

/** A phone or tablet that runs the app's real database, sync client and HTTP client. */
export class SimulatedDevice {
  offline = false;
  clockError = 0;
  /** How many more storage calls the app survives. */
  fuse = Infinity;
  syncing = false;
  /** How many saves the app has reported as done. */
  saves = 0;

  constructor(world, database, users) {
    Object.assign(this, { world, database, users, memberId: users[0] });
    this.open = publicApi({ adapter: linkOf(world, this) });
  }

  /** Does something in the app, starting it first if need be. A crash ends that and nothing else. */
  async use(work) {
    const app = (this.app ??= this.launch());
    try {
      return await work(await app);
    } catch (error) {
      if (!(error instanceof Crash)) throw error;
      if (this.app === app) this.app = undefined;
    }
  }

  /** Says whether the round went through. */
  async sync() {
    if (this.syncing) return false;
    this.syncing = true;
    try {
      return await this.use((client) => client.sync().then(() => true));
    } catch (error) {
      if (error.code === 'session_ended') await this.signOut(this.memberId);
      else if (error.code === 'deactivated')
        await this.use((client) => client.replica.inbox.clear());
      else if (error.code !== 'unreachable') throw error;
      return error.code === 'deactivated';
    } finally {
      this.syncing = false;
    }
  }

  async signOut(nextMemberId) {
    await this.use((client) => client.replica.inbox.clear());
    this.handTo(nextMemberId);
  }

  handTo(memberId) {
    Object.assign(this, { memberId, session: undefined, app: undefined });
  }

  launch() {
    const { world, open, memberId } = this;
    const session = (this.session ??= world.server.signIn(memberId));
    let crashed = false;
    const survive = () => {
      if (!crashed && --this.fuse < 0) [crashed, this.fuse] = [true, Infinity];
      if (crashed) throw new Crash();
    };
    const mortal = (call) => async (argument) => {
      survive();
      const result = await call(argument);
      survive();
      return result;
    };

    const vault = {
      load: async () => session.tokens,
      save: mortal((fresh) => (session.tokens = fresh)),
    };
    const credentials = credentialsOf(memberId, open, vault, () =>
      assert(!session.stands(), 'a network fault signed someone out'),
    );
    // Batches of an operation or two, so that faults fall between them as well.
    const transport = { ...syncTransport(memberApi(open, credentials)), batchCharacters: 300 };
    return startClient(memberId, transport, {
      database: { read: mortal(this.database.read), write: mortal(this.database.write) },
      now: () => new Date(world.now + this.clockError),
      newId: world.dice.newId,
    });
  }
}
