import type { Edit, RecordSource, SessionMember } from '@sternlight/domain';
import type { AxiosInstance } from 'axios';
import type { Credentials } from '../../api/client';
import type { Database } from '../../database/database';
import type { Replica } from '../../database/replica';
import type { Signal } from '../../utils/signal';
import type { Link } from '../sync/loop';

/** Who is signed in, and where. The member is as they were at sign-in; their record is newer. */
export interface Identity {
  member: SessionMember;
  serverUrl: string;
}

/** All that the app does for the signed-in member. */
export interface MemberSession extends Identity {
  api: AxiosInstance;
  credentials: Credentials;
  database: Database;
  replica: Replica;
  /** The replica as screens read it: a question is answered once until `changed` names its table. */
  reads: RecordSource;
  /** Names tables whose rows have changed, in this tab or another. */
  changed: Signal<readonly string[]>;
  /** How the connection to the server stands, as each round of sync begins and ends. */
  link: Signal<Link>;
  ended: AbortSignal;
  /** Saves what a person did as one operation. */
  save: (edits: readonly Edit[]) => Promise<void>;
  /** Saves many operations in one write, as an import does. */
  saveEach: (actions: readonly (readonly Edit[])[]) => Promise<void>;
  /** Tells every tab of a change that did not go through `save`, such as a file's state. */
  announce: (tables: readonly string[]) => void;
  syncNow: () => void;
  /** Stops all work for the member, and waits for it to end. Their data stays. */
  close: () => Promise<void>;
  /** Clears their rows, downloads and reminders from this device, but never unsent work. */
  forget: () => Promise<void>;
}

/** Work that goes on beside sync for as long as a member is signed in. */
export interface Companion {
  /** Runs in one tab only, and resolves once `session.ended` has aborted and the work has stopped. */
  run(session: MemberSession): Promise<void>;
  forget(session: MemberSession): Promise<void>;
}
