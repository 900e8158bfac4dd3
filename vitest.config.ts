import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const source = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Suites that `npm test` leaves out, since each starts programs of its own. `--mode` picks one. */
const SUITES = {
  postgres: {
    include: [
      'test/{postgres,contract,upgrade}/*.test.ts',
      'test/api/{core-start,core-schema,history,sync}.test.ts',
    ],
    globalSetup: 'test/postgres/setup.ts',
  },
  faults: { include: ['test/faults/*.test.ts'] },
  package: { include: ['test/package/*.test.ts'] },
};

const USUAL_SUITE = {
  include: ['{domain,backend,dev,test}/**/*.test.ts', `!test/{${Object.keys(SUITES).join()}}/**`],
  testTimeout: 60_000,
};

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: {
      '@sternlight/domain/transfer': source('domain/src/transfer/index.ts'),
      '@sternlight/domain': source('domain/src/index.ts'),
      '@sternlight/backend': source('backend/src/index.ts'),
    },
  },
  test: {
    testTimeout: 600_000,
    hookTimeout: 120_000,
    ...(SUITES[mode as keyof typeof SUITES] ?? USUAL_SUITE),
  },
}));
