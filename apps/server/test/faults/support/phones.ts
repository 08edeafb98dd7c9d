import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DAY, HOUR, PUNCH_TYPES } from '@timekeeping/rules';
import { onTestFinished, vi } from 'vitest';
import { clientFor, MADRID } from '../../support/index.ts';
import { PATIENCE } from './form.ts';

const FIRST_PUNCH_AT = Date.now() - 3000 * DAY;

export const hireMany = (company, count: number) => Promise.all(Array.from({ length: count }, () => company.hire()));

/** A member's punch number `index`, in an endless round of in, break and out. */
export const nthPunch = ({ membershipId }, index: number) => ({
  id: randomUUID(),
  membershipId,
  type: PUNCH_TYPES[index % 4],
  deviceTime: new Date(FIRST_PUNCH_AT + index * HOUR).toISOString(),
  ...MADRID,
});

/** An answer in brief: `counted`, or `503 BUSY, retry after 5`. */
export const outcomeOf = ({ status, headers, body }) =>
  body.results?.[0].state ?? `${status} ${body.code}, retry after ${headers.get('retry-after')}`;

/** Each member punches without a pause. Like the app, a phone sends the same punch until an answer names it. */
export function keepPunching(members, url: string) {
  const outcomes: Record<string, number> = {};
  const acknowledged = members.map(() => []);
  let state = 'punching';
  onTestFinished(() => {
    state = 'abandoned';
  });

  async function deliver({ token }, punch) {
    while (state !== 'abandoned') {
      const sent = clientFor(url, token).http('POST', '/punches', { punches: [punch] });
      const outcome = await sent.then(outcomeOf, () => 'no answer');
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
      if (outcome === 'counted') return;
      await setTimeout(50);
    }
  }

  const loops = members.map(async (member, index: number) => {
    while (state === 'punching') {
      const punch = nthPunch(member, acknowledged[index].length);
      await deliver(member, punch);
      acknowledged[index].push(punch.id);
    }
  });

  return {
    outcomes,
    /** Waits until every phone has got this many more punches through. */
    progress(count: number) {
      const goals = acknowledged.map(({ length }) => length + count);
      return vi.waitUntil(() => acknowledged.every(({ length }, index) => length >= goals[index]), PATIENCE);
    },
    /** Waits until an outcome has come this many more times. */
    meet(outcome: string, count = members.length) {
      const goal = (outcomes[outcome] ?? 0) + count;
      return vi.waitUntil(() => outcomes[outcome] >= goal, PATIENCE);
    },
    /** Lets the punches under way get through, and gives the ids of all. */
    async finish() {
      state = 'finishing';
      await Promise.all(loops);
      return acknowledged.flat();
    },
  };
}
