import { TOTP } from 'otpauth';
import { PASSWORD } from './company.ts';
import type { TestServer } from './server.ts';

/** Each call waits, on the server's clock, for the next code. */
export const authenticatorApp = (server: TestServer, secret: string) => () => {
  server.setClock(server.now() + 30_000);
  return new TOTP({ secret }).generate({ timestamp: server.now() });
};

export async function enrol(server: TestServer, { api }) {
  const { secret } = await api.twoStep.begin({ password: PASSWORD });
  const nextCode = authenticatorApp(server, secret);
  const { recoveryCodes } = await api.twoStep.confirm({ code: nextCode() });
  return { secret, nextCode, recoveryCodes };
}
