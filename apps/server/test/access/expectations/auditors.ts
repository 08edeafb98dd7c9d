import { uniqueEmail } from '../../support/index.ts';
import { ADMINS, type Expectation, type World } from '../world.ts';

const invitation = ({ companyId }: World) => ({ companyId, email: uniqueEmail(), name: 'Ida', lastDate: '2026-12-31' });
const anAuditor = async (world: World) => ({
  companyId: world.companyId,
  id: (await world.admin.api.auditors.invite(invitation(world))).id,
});

export const expectations: Record<string, Expectation> = {
  'auditors.list': { allowed: ADMINS, input: ({ companyId }) => ({ companyId }) },
  'auditors.invite': { allowed: ADMINS, input: invitation },
  'auditors.change': { allowed: ADMINS, input: anAuditor },
  'auditors.end': { allowed: ADMINS, input: anAuditor },
};
