import { type Expectation, MANAGERS_IN_SCOPE, SELF_AND_MANAGERS, WORKED_DATE, type World } from '../world.ts';

const plan = ({ freshDate }: World) => ({ date: freshDate(), startLocal: '09:00', endLocal: '17:00', breakMin: 0 });
const newShift = (world: World) => world.admin.api.shifts.create({ ...world.self.key, ...plan(world) });

export const expectations: Record<string, Expectation> = {
  'shifts.list': {
    allowed: SELF_AND_MANAGERS,
    input: ({ self }) => ({ ...self.key, from: WORKED_DATE, to: WORKED_DATE }),
  },
  'shifts.create': { allowed: MANAGERS_IN_SCOPE, input: (world) => ({ ...world.self.key, ...plan(world) }) },
  'shifts.update': {
    allowed: MANAGERS_IN_SCOPE,
    input: async (world) => ({ ...(await newShift(world)), ...plan(world) }),
  },
  'shifts.remove': { allowed: MANAGERS_IN_SCOPE, input: newShift },
};
