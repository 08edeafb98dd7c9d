import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from './server.ts';

export * from './client.ts';
export * from './company.ts';
export * from './server.ts';

/** One server for a file's tests, whose clock is put back to `now` before each. Each test founds its own company. */
export function useServer({ now = '2026-03-02T06:00:00+01:00', env = {} } = {}): TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ now, env });
  });
  beforeEach(() => server.setClock(now));
  afterAll(() => server.close());
  return new Proxy({} as TestServer, { get: (_, name) => server[name] });
}
