import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const source = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      '@sternlight/domain': source('domain/src/index.ts'),
      '@sternlight/backend': source('backend/src/index.ts'),
    },
  },
  test: {
    include: ['{domain,backend,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
