// Runs before anything is installed, so it is plain JavaScript and imports only from Node.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const quietTools = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SCARF_ANALYTICS: 'false' };
const neverAnInput = /^(node_modules|dist|\..+|.+\.tsbuildinfo|.+\.test\.tsx?)$/;

/**
 * Runs a command, and exits if it fails. Its output goes to stderr, which leaves stdout to the
 * program that is being prepared.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 */
export function run(command, { cwd, env } = {}) {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...quietTools, ...env },
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !neverAnInput.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/**
 * Does the work unless its outputs exist and its inputs are as they were when it last succeeded.
 * @param {{ name: string, inputs: string[], outputs: string[] }} step
 * @param {() => void | Promise<void>} work
 */
export async function whenChanged({ name, inputs, outputs }, work) {
  const stamp = `node_modules/.sternlight-${name}`;
  const current = fingerprint(inputs);
  if ([stamp, ...outputs].every(existsSync) && readFileSync(stamp, 'utf8') === current) return;

  rmSync(stamp, { force: true });
  await work();
  writeFileSync(stamp, current);
}
