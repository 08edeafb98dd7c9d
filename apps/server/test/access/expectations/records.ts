import { randomUUID } from 'node:crypto';
import { type Expectation, MANAGERS_IN_SCOPE, SELF_AND_MANAGERS, WORKED_DATE, type World } from '../world.ts';

export function missedShift({ membershipId, freshDate }: World) {
  const date = freshDate();
  const addPunches = [
    { type: 'in', time: `${date}T08:00:00Z` },
    { type: 'out', time: `${date}T12:00:00Z` },
  ];
  return { membershipId, addPunches, reason: 'Phone was flat' };
}

export const expectations: Record<string, Expectation> = {
  'punches.upload': {
    allowed: ['self'],
    input: ({ membershipId, freshDate }) => ({
      punches: [{ id: randomUUID(), membershipId, type: 'in', deviceTime: `${freshDate()}T08:00:00Z` }],
    }),
    refusedIf: ({ results }) => results[0].state === 'refused',
  },
  'punches.setNote': { allowed: ['self'], input: ({ punchId }) => ({ id: punchId, note: 'Roof' }) },
  'punches.clock': { allowed: ['self'], input: ({ self }) => self.key },
  'history.days': { allowed: SELF_AND_MANAGERS, input: ({ self }) => self.key },
  'history.day': { allowed: SELF_AND_MANAGERS, input: ({ membershipId }) => ({ membershipId, date: WORKED_DATE }) },
  'corrections.create': { allowed: SELF_AND_MANAGERS, input: missedShift },
  'corrections.preview': { allowed: SELF_AND_MANAGERS, input: missedShift },
  'corrections.withdraw': {
    allowed: ['self'],
    input: async (world) => ({ id: (await world.self.api.corrections.create(missedShift(world))).id }),
  },
  'corrections.decide': {
    allowed: MANAGERS_IN_SCOPE,
    input: async (world) => ({
      id: (await world.self.api.corrections.create(missedShift(world))).id,
      status: 'approved',
    }),
  },
};
