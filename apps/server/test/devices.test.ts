import { expect, it } from 'vitest';
import { clientFor, PASSWORD, refusal, signUp, useServer } from './support/index.ts';

const server = useServer();

async function signInFrom({ email }, userAgent: string) {
  server.setClock(server.now() + 1000);
  const { body } = await server.anonymous.http(
    'POST',
    '/auth/sign-in',
    { email, password: PASSWORD },
    { 'user-agent': userAgent },
  );
  return { ...clientFor(server.url, body.token), refreshToken: body.refreshToken };
}

it('names each device, and signs out one or all the others at once', async () => {
  const ana = await signUp(server);
  const phone = await signInFrom(ana, 'okhttp/4.12.0');
  await signInFrom(ana, 'Timekeeping/1 CFNetwork/1568.100.1 Darwin/24.0.0');
  const desk = await signInFrom(
    ana,
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
  );
  const { devices } = await desk.api.security.overview();
  expect(devices.map(({ name, current }) => [name, current])).toEqual([
    ['Firefox · Windows', true],
    ['Timekeeping · iOS', false],
    ['Timekeeping · Android', false],
    ['node', false],
  ]);

  await desk.api.security.signOutDevice({ id: devices[2].id });
  expect(await refusal(phone.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
  expect(await refusal(phone.api.accounts.refresh({ refreshToken: phone.refreshToken }))).toBe('401 NOT_SIGNED_IN');
  await desk.api.security.signOutOthers();
  expect((await desk.api.security.overview()).devices).toEqual([devices[0]]);
});

it('keeps 100 sessions for an account, and ends the one that has been idle longest', async () => {
  const ana = await signUp(server);
  const idle = await signInFrom(ana, 'curl/8');
  server.setClock(server.now() + 1000);
  await ana.api.accounts.refresh({ refreshToken: ana.session.refreshToken });
  const times = { createdAt: server.now(), refreshedAt: server.now() };
  const more = Array.from({ length: 98 }, (_, index) => ({
    id: `more ${index}`,
    tokenHash: `more ${index}`,
    userId: ana.session.user.id,
    ...times,
  }));
  await server.service.store.transact((db) => db.insertInto('sessions').values(more).execute());

  await signInFrom(ana, 'curl/8');
  expect((await ana.api.security.overview()).devices).toHaveLength(100);
  expect(await refusal(idle.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
});
