import { foundCompany } from './company.ts';
import type { TestServer } from './server.ts';

export const MONDAY = '2026-03-02';
export const TUESDAY = '2026-03-03';
export const REASON = 'Forgot to swipe';

/** A time on Madrid's winter clock. */
export const at = (time: string, date = MONDAY) => `${date}T${time.length === 5 ? `${time}:00` : time}+01:00`;
export const iso = (time: string, date = MONDAY) => new Date(at(time, date)).toISOString();

export const add = (type: string, time: string, date = MONDAY) => ({ type, time: at(time, date) });
export const move = ({ id }, type: string, time: string, date = MONDAY) => ({
  punchId: id,
  proposedType: type,
  proposedTime: at(time, date),
});

/** A correction by a manager, or a request by the member. */
export const correct = (by, member, change) => by.api.corrections.create({ ...member.key, reason: REASON, ...change });

/** Each of a day's punches as `type state`. */
export const statesOf = (day) => day.punches.map(({ type, state }) => `${type} ${state}`);

/** A company with a lead and an employee in one team. */
export async function crew(server: TestServer) {
  const company = await foundCompany(server);
  const lead = await company.hire({ name: 'Leo Lead', role: 'team_lead' });
  const ana = await company.hire();
  const { companyId } = company;
  const inbox = async (by = lead, filter = {}) => (await by.api.review.list({ companyId, ...filter })).items;
  return { company, companyId, lead, ana, owner: company.owner, inbox };
}
