import {
  type Actor,
  ALL_MANAGERS,
  ANYONE,
  type Expectation,
  MANAGERS_IN_SCOPE,
  SELF_AND_MANAGERS,
  WORKED_DATE,
  type World,
} from '../world.ts';

const plan = ({ freshDate }: World) => ({ date: freshDate(), startLocal: '09:00', endLocal: '17:00', breakMin: 0 });
const newShift = (world: World) => world.admin.api.shifts.create({ ...world.self.key, ...plan(world) });

const inCompany = ({ companyId }: World) => ({ companyId });
const forSelf = ({ companyId, membershipId }: World) => ({ companyId, membershipIds: [membershipId] });
const MEMBERS: Actor[] = ['self', 'colleague', ...ALL_MANAGERS];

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

  'schedules.week': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId, date: WORKED_DATE }) },
  'schedules.fill': {
    allowed: MANAGERS_IN_SCOPE,
    input(world) {
      const { date, ...times } = plan(world);
      return { ...forSelf(world), from: date, to: date, ...times };
    },
  },
  'schedules.copyWeek': {
    allowed: MANAGERS_IN_SCOPE,
    input: (world) => ({ ...forSelf(world), sourceStart: WORKED_DATE, targetStart: '2027-03-01' }),
  },
  'schedules.clear': {
    allowed: MANAGERS_IN_SCOPE,
    input: (world) => ({ ...forSelf(world), from: '2027-03-01', to: '2027-03-07' }),
  },
  'schedules.coming': { allowed: MEMBERS, input: inCompany },
  'schedules.calendarLink': { allowed: MEMBERS, input: inCompany },
  'schedules.makeCalendarLink': { allowed: MEMBERS, input: inCompany },
  'schedules.revokeCalendarLink': { allowed: MEMBERS, input: inCompany },
  // The link is the whole credential: a calendar app has no account.
  'schedules.calendar': {
    allowed: ANYONE,
    async input({ self, companyId }) {
      const { url } = await self.api.schedules.makeCalendarLink({ companyId });
      return { token: url.split('/').at(-2) };
    },
  },
};
