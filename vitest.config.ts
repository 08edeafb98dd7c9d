import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const serverTests = ['apps/server/test/**/*.test.ts'];
// Generous, so that a busy machine fails no test.
const timeouts = { testTimeout: 30_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'], ...timeouts } },
      { test: { name: 'sqlite', include: serverTests, ...timeouts } },
      {
        test: {
          name: 'postgres',
          include: serverTests,
          exclude: ['**/*.once.test.ts'],
          globalSetup: 'scripts/testing/postgres-setup.js',
          ...timeouts,
        },
      },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
        test: { name: 'mobile', include: ['apps/mobile/test/**/*.test.ts'], ...timeouts },
      },
      { test: { name: 'tooling', include: ['scripts/test/**/*.test.ts'], ...timeouts } },
    ],
  },
});
