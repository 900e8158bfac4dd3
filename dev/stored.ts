import { join } from 'node:path';

const FOLDER = join(import.meta.dirname, '../test/upgrade/stored');

/** A small fleet's server, as a backup, and its Master's phone with work that it has not sent. */
export const STORED_SERVER = join(FOLDER, 'server');
export const STORED_DEVICE = join(FOLDER, 'device.sqlite.gz');
