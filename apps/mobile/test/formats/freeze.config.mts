import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../../src', import.meta.url)) } },
  test: { include: ['apps/mobile/test/formats/freeze.ts'], testTimeout: 300_000, reporters: 'verbose' },
});
