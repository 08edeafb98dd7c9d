import { expect, test } from 'vitest';
import { distanceM, judgeGeofence } from '../src/index.ts';

const METRES_PER_DEGREE = 111_195.08;

test.each([
  ['along a meridian', [40, -3], [41, -3], 1],
  ['across the date line', [0, 179.5], [0, -179.5], 1],
  ['over the pole', [89, 0], [89, 180], 2],
  ['to the antipode', [40, -3], [-40, 177], 180],
])('the distance %s', (_, a, b, degrees) => {
  const metres = distanceM({ lat: a[0], lng: a[1] }, { lat: b[0], lng: b[1] });
  expect(metres).toBeCloseTo(degrees * METRES_PER_DEGREE, 0);
});

const yard = { lat: 40, lng: -3, radiusM: 100 };
const depot = { lat: 50, lng: 8, radiusM: 2000 };
const northOfYard = (metres: number) => ({ lat: 40 + metres / METRES_PER_DEGREE, lng: -3 });

test.each([
  ['no fix', null, [yard], 'none'],
  ['no fence', northOfYard(0), [], 'none'],
  ['a fix just beyond', northOfYard(100.1), [depot, yard], 'outside'],
  ['a fix just within any fence', northOfYard(99.9), [depot, yard], 'inside'],
])('%s', (_, fix, fences, expected) => {
  expect(judgeGeofence(fix, fences)).toBe(expected);
});
