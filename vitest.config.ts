import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const serverTests = ['apps/server/test/**/*.test.ts'];
// Generous, so that a busy machine fails no test.
const timeouts = { testTimeout: 30_000, hookTimeout: 60_000 };
// Loading the service takes longer than most files' tests, so a worker keeps it. Each file still has its own server.
// Expo's library reads its address once: should it load before its stand-in is up, it must still stay on loopback.
const shared = { ...timeouts, isolate: false, env: { EXPO_BASE_URL: 'http://127.0.0.1:9' } };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'], ...shared } },
      { test: { name: 'sqlite', include: serverTests, ...shared } },
      {
        test: {
          name: 'postgres',
          include: serverTests,
          exclude: ['**/*.once.test.ts'],
          globalSetup: 'scripts/testing/postgres-setup.js',
          ...shared,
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
