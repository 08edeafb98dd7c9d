import { describe, expect, it } from 'vitest';
import { changeOf, resolve, wallTimeOf, withLikelyDates } from '@/features/corrections/draft';

const ZONE = 'Europe/Madrid';
const NOW = Date.parse('2026-12-01T00:00:00Z');

const kept = (type: string, time: string) => ({ key: type, type, original: { id: type, type, at: Date.parse(time) } });
const opened = (line, change = {}) => ({ ...line, wall: { ...wallTimeOf(line.original.at, ZONE), ...change } });

describe('a picked time', () => {
  it.each([
    ['incomplete', { date: '2026-03-02', time: '' }],
    ['future', { date: '2026-12-01', time: '01:01' }],
    ['skipped', { date: '2026-03-29', time: '02:30' }],
    ['repeated', { date: '2026-10-25', time: '02:30' }],
  ])('is no instant when it is %s', (fault, wall) => {
    expect(resolve(wall, ZONE, NOW)).toBe(fault);
    expect(changeOf([{ key: 'new', type: 'out', wall }], ZONE, NOW)).toBeNull();
  });

  it('changes nothing, not even the seconds, when it is left as it was', () => {
    const lines = [kept('in', '2026-10-24T20:00:41Z'), kept('out', '2026-10-25T01:30:10Z')];
    expect(
      changeOf(
        lines.map((line) => opened(line)),
        ZONE,
        NOW,
      ),
    ).toEqual({ voids: [], adds: [] });
  });

  it('moves a punch to the other occurrence of a repeated time', () => {
    const line = opened(kept('out', '2026-10-25T01:30:00Z'), { occurrence: 0 });
    expect(changeOf([line], ZONE, NOW)).toMatchObject({
      voids: [{ id: 'out' }],
      adds: [{ time: '2026-10-25T00:30:00.000Z' }],
    });
  });
});

describe('the date of a clock-out', () => {
  it.each([
    ['is the next day after a night', '21:00', '2026-03-02T22:00', { time: '06:00' }, '2026-03-03'],
    ['comes back from the next morning', '08:00', '2026-03-03T07:00', { time: '17:00' }, '2026-03-02'],
    ['makes no 23-hour shift of a slip', '08:00', '2026-03-02T16:00', { time: '08:00' }, '2026-03-02'],
    ['stays as chosen', '21:00', '2026-03-02T22:00', { time: '06:00', dateChosen: true }, '2026-03-02'],
  ])('%s', (_, clockIn, clockOut, change, date) => {
    const draft = [kept('in', `2026-03-02T${clockIn}Z`), opened(kept('out', `${clockOut}Z`), change)];
    expect(withLikelyDates(draft, ZONE)[1].wall.date).toBe(date);
  });
});
