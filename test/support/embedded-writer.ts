import { Pool } from 'pg';
import { startEmbedded } from '../../backend/src/database/embedded/embedded.ts';

/** A process that commits one row in the data folder it is given, says so, and waits to be killed. */

const { pool } = await startEmbedded(String(process.argv[2]));
await new Pool(pool).query(`CREATE TABLE last_words AS SELECT 'committed' AS said`);
process.on('disconnect', () => process.exit());
process.send?.('committed');
