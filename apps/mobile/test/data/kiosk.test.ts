import { hash } from 'node:crypto';
import { saltedPin } from '@timekeeping/contract';
import { HOUR, MINUTE } from '@timekeeping/rules';
import { expect, test } from 'vitest';
import { checkPin, holderOfBadge } from '@/data/kiosk/keys';
import { standingOf } from '@/data/kiosk/standing';

const NOW = Date.parse('2026-03-02T08:00:00Z');
const digest = (text: string) => hash('sha256', text, 'base64url');
const worker = (employeeNumber: string) => ({
  membershipId: employeeNumber,
  employeeNumber,
  pin: { salt: employeeNumber, verifier: digest(saltedPin(employeeNumber, '0815')) },
  badgeDigest: digest(`TKBADGE${employeeNumber}`),
  state: 'off',
  lastPunchAt: null,
  deadline: null,
});
const [ana, ben] = [worker('A1'), worker('2')];

function keypad() {
  const disk = new Map();
  return (number: string, pin: string, after = 0) => checkPin([ana, ben], { number, pin }, disk, NOW + after);
}

test('five wrong PINs lock a number for 15 minutes, however it is spelt, and no other', () => {
  const enter = keypad();
  for (const number of ['A1', 'a1', 'A1', 'a1', 'A1']) expect(enter(number, '0000')).toEqual({ lockedMs: 0 });
  expect(enter('2', '0815').worker).toBe(ben);
  expect(enter('A1', '0815', 14 * MINUTE)).toEqual({ lockedMs: MINUTE });
  expect(enter('a1', '0815', 15 * MINUTE).worker).toBe(ana);
});

test('twenty wrong PINs lock the device for 5 minutes, and a right one in between does not help', () => {
  const enter = keypad();
  for (let number = 100; number < 120; number++) {
    enter('2', '0815');
    enter(String(number), '1234');
  }
  expect(enter('A1', '0815')).toEqual({ lockedMs: 5 * MINUTE });
  expect(enter('A1', '0815', 5 * MINUTE).worker).toBe(ana);
});

test('a badge finds only its holder, also with Caps Lock on', () => {
  expect(holderOfBadge([ana, ben], 'TKBADGE3')).toBeUndefined();
  expect(holderOfBadge([ana, ben], 'tkbadgea1')).toBe(ana);
});

const synced = (ackedAt: number) => ({ state: 'synced', ackedAt });
test.each([
  ['a waiting punch counts', { state: 'pending' }, 1, ['break_start', 'out'], false],
  ['so does one sent since the roster was asked for', synced(11), 1, ['break_start', 'out'], false],
  ['one that the roster includes is left to the roster', synced(10), 1, ['in'], false],
  ['a refused one does not count', { state: 'failed' }, 1, ['in'], false],
  ['the next day the person may have forgotten', { state: 'pending' }, 24, ['break_start', 'out'], true],
  ['after 48 hours only a new stint can begin', { state: 'pending' }, 49, ['in'], false],
])('%s', (_, delivery, hours, allowed, mayHaveForgotten) => {
  const items = [{ kind: 'punch', membershipId: 'A1', type: 'in', at: NOW, delivery }];
  const known = { items, ackedThrough: 10, timeZone: 'UTC' };
  expect(standingOf(ana, known, NOW + hours * HOUR)).toMatchObject({ allowed, mayHaveForgotten });
  expect(standingOf(ben, known, NOW).state).toBe('off');
});
