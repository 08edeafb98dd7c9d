import { ADMINS, ALL_MANAGERS, type Expectation, MANAGERS_IN_SCOPE, SELF_AND_MANAGERS, type World } from '../world.ts';

const MEMBERS: Expectation['allowed'] = ['self', 'colleague', ...ALL_MANAGERS];

let made = 0;
/** A coming date that no other call has used. */
const freshDate = () => new Date(Date.UTC(2031, 0, ++made)).toISOString().slice(0, 10);

function oneDay({ membershipId }: World) {
  const date = freshDate();
  return { membershipId, from: date, to: date };
}
const pending = async (world: World) => ({ id: (await world.self.api.leave.create(oneDay(world))).id });
const ofCompany = ({ companyId }: World) => ({ companyId });
const ofBranch = ({ companyId, company }: World) => ({ companyId, branchId: company.branchId });
const aType = ({ companyId }: World) => ({ companyId, name: 'Study', payCode: `S${++made}`, usesAllowance: false });

export const expectations: Record<string, Expectation> = {
  'leave.create': { allowed: SELF_AND_MANAGERS, input: oneDay },
  'leave.preview': { allowed: SELF_AND_MANAGERS, input: oneDay },
  'leave.list': { allowed: SELF_AND_MANAGERS, input: ({ membershipId }) => ({ membershipId, year: 2031 }) },
  'leave.decide': {
    allowed: MANAGERS_IN_SCOPE,
    input: async (world) => ({ ...(await pending(world)), status: 'approved' }),
  },
  'leave.withdraw': { allowed: ['self'], input: pending },
  'leave.cancel': {
    allowed: SELF_AND_MANAGERS,
    input: async (world) => ({ id: (await world.admin.api.leave.create(oneDay(world))).id }),
  },
  'leave.waiting': { allowed: ALL_MANAGERS, input: ofCompany },
  'leave.balances': { allowed: ALL_MANAGERS, input: ({ companyId }) => ({ companyId, year: 2031 }) },
  'leave.setup': { allowed: MEMBERS, input: ofCompany },
  'leave.configure': {
    allowed: ADMINS,
    input: ({ companyId }) => ({ companyId, allowanceDays: 22, standardDayMin: 480 }),
  },
  'leave.addType': { allowed: ADMINS, input: (world) => ({ ...aType(world), paid: true }) },
  'leave.updateType': { allowed: ADMINS, input: (world) => ({ ...aType(world), id: 'unpaid' }) },
  'leave.setAllowance': { allowed: ADMINS, input: ({ membershipId }) => ({ membershipId, allowanceDays: 25 }) },

  'holidays.list': { allowed: MEMBERS, input: (world) => ({ ...ofBranch(world), year: 2026 }) },
  'holidays.places': { allowed: ADMINS, input: ofBranch },
  'holidays.follow': { allowed: ADMINS, input: (world) => ({ ...ofBranch(world), country: null }) },
  'holidays.save': { allowed: ADMINS, input: (world) => ({ ...ofBranch(world), date: freshDate(), name: 'Fair' }) },
  'holidays.remove': {
    allowed: ADMINS,
    async input(world) {
      const holiday = { ...ofBranch(world), date: freshDate() };
      await world.admin.api.holidays.save({ ...holiday, name: 'Fair' });
      return holiday;
    },
  },
};
