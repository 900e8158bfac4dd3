import { startCluster } from './cluster.ts';

export async function setup() {
  const cluster = await startCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.discard;
}
