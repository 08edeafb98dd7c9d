import { describe, expect, it } from 'vitest';
import { readSettings } from '../src/settings.ts';
import { foundCompany, useServer } from './support/index.ts';

const server = useServer();

describe('bad requests', () => {
  it.each([
    ['broken JSON', '{"punches": [', {}, 400],
    ['an array', '[]', {}, 400],
    ['null', 'null', {}, 400],
    ['no body', '', {}, 400],
    ['a poisoned prototype', '{"__proto__": {"a": 1}, "punches": []}', {}, 400],
    ['deep nesting', `{"punches": [], "sentAt": ${'['.repeat(200_000)}${']'.repeat(200_000)}}`, {}, 400],
    ['a form', 'punches=1', { 'content-type': 'application/x-www-form-urlencoded' }, 400],
    ['3 MB', JSON.stringify({ punches: ['x'.repeat(3_000_000)] }), {}, 413],
  ])('answers %s with a short {code, message}', async (_, body, headers, status) => {
    const { owner } = await foundCompany(server);
    const answer = await owner.http('POST', '/punches', body, headers);
    expect(answer).toMatchObject({ status, body: { code: expect.any(String), message: expect.any(String) } });
    expect(JSON.stringify(answer.body).length).toBeLessThan(400);
  });

  it.each([
    ['/nothing', 404],
    ['/memberships/%00/days', 400],
    ['/memberships/%E0%A4%A/days', 400],
    ["/memberships/' or 1=1 --/days", 404],
  ])('answers GET %s with %i', async (path, status) => {
    const { owner } = await foundCompany(server);
    expect(await owner.http('GET', path)).toMatchObject({ status, body: { code: expect.any(String) } });
  });

  it('takes a DELETE that names JSON and has no body', async () => {
    const company = await foundCompany(server);
    const { membershipId } = await company.hire();
    expect((await company.owner.http('DELETE', `/memberships/${membershipId}`)).status).toBe(200);
  });
});

it('describes itself with no sign-in', async () => {
  expect((await server.anonymous.http('GET', '/health')).body.status).toBe('ok');
  const { paths } = (await server.anonymous.http('GET', '/openapi.json')).body;
  const upload = paths['/punches'].post.requestBody.content['application/json'].schema.properties.punches;
  expect(upload.items.required).toEqual(['id', 'membershipId', 'type', 'deviceTime']);
  const day = paths['/memberships/{membershipId}/days/{date}'].get.responses[200].content['application/json'].schema;
  expect(day.properties.punches.items.properties.deviceTime.type).toBe('string');
  expect(paths['/auth/sign-in'].post.security).toEqual([]);
});

it('lets no cache keep an answer', async () => {
  const { owner } = await foundCompany(server);
  expect((await owner.http('GET', '/me')).headers.get('cache-control')).toBe('no-store');
});

it('takes an empty setting as unset, and names a wrong one', () => {
  expect(readSettings({ DATABASE_URL: '', TIMEKEEPING_SIGN_UP: '' })).toEqual(readSettings({}));
  expect(readSettings({}).signUpOpen).toBe(false);
  expect(() => readSettings({ TIMEKEEPING_SIGN_UP: 'yes' })).toThrow('TIMEKEEPING_SIGN_UP: Use open or invite');
  expect(() => readSettings({ TIMEKEEPING_TRUSTED_PROXIES: 'loopback,caddy' })).toThrow(/TIMEKEEPING_TRUSTED_PROXIES/);
  expect(() => readSettings({ TIMEKEEPING_TRUSTED_PROXIES: 'uniquelocal, 10.0.0.0/8,::1' })).not.toThrow();
  expect(() => readSettings({ TIMEKEEPING_PUBLIC_URL: 'time.example.com' })).toThrow(/TIMEKEEPING_PUBLIC_URL/);
});
