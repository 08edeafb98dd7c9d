import { ADMINS, type Expectation, WORKED_DATE, type World } from '../world.ts';

const ADDRESS = { kind: 'webhook', url: 'https://erp.example.test' };

/** Connects an ERP that is never looked up or called. */
async function connected({ server, admin, companyId }: World) {
  Object.assign(server.service.webhooks, {
    refusalOf: async () => null,
    post: async () => ({ httpStatus: 204, failure: null }),
  });
  await admin.api.erp.connect({ companyId, ...ADDRESS });
  return { companyId };
}

const forAdmins = (more = {}) => ({
  allowed: ADMINS,
  input: async (world) => ({ ...(await connected(world)), ...more }),
});

export const expectations: Record<string, Expectation> = {
  'erp.connect': forAdmins(ADDRESS),
  'erp.resend': forAdmins({ from: WORKED_DATE }),
  'erp.get': forAdmins(),
  'erp.log': forAdmins(),
  'erp.replay': forAdmins(),
  'erp.test': forAdmins(),
  'erp.disconnect': forAdmins(),
};
