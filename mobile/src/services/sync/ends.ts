import type { SyncTransport } from '../../api/sync';
import type { Replica } from '../../database/replica';

/** What a push and a pull work between. */
export interface Ends {
  replica: Replica;
  transport: SyncTransport;
  now: () => Date;
  newId: () => string;
  /** Told of the tables whose shown records may have changed. */
  onChange: (tables: readonly string[]) => void;
}
