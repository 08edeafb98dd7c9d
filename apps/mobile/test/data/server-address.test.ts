import { expect, test } from 'vitest';
import { activeWorkspace } from '@/data/active-workspace';
import { parseServerAddress } from '@/data/server-address';

test.each(['', '  ', 'my server', 'ftp://time.example.com', 'javascript:alert(1)', 'ana@example.com', 'https://'])(
  '"%s" is not a server’s address',
  (text) => expect(parseServerAddress(text)).toBeNull(),
);

test.each([
  [' Time.Example.com ', 'https://time.example.com', null],
  ['time.example.com:8443/sign-in', 'https://time.example.com:8443', null],
  ['http://192.168.1.5:8080/', 'http://192.168.1.5:8080', null],
  ['https://time.example.com/invite', 'https://time.example.com', null],
  ['Join us: https://t.example/invite#token=a-b_c today', 'https://t.example', { kind: 'invite', token: 'a-b_c' }],
  ['https://t.example/setup#token=x', 'https://t.example', { kind: 'setup', token: 'x' }],
  ['t.example/reset/#token=x', 'https://t.example', { kind: 'reset', token: 'x' }],
])('"%s" is read as %s', (text, server, link) => expect(parseServerAddress(text)).toEqual({ server, link }));

test('a removed workspace gives way to the only one left, but never to one of several', () => {
  const [north, south] = [{ membershipId: 'north' }, { membershipId: 'south' }];
  expect(activeWorkspace([north, south], 'south')).toBe(south);
  expect(activeWorkspace([north], 'removed')).toBe(north);
  expect(activeWorkspace([north, south], 'removed')).toBeNull();
  expect(activeWorkspace([], 'removed')).toBeNull();
});
