import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_PAYROLL_SETTINGS } from '@timekeeping/contract';
import { extractText } from 'unpdf';
import { foundCompany } from './company.ts';
import type { TestServer } from './server.ts';

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };
export const CODES = {
  payCodes: { regularMin: 'Hourly', overtimeMin: 'OT', doubleTimeMin: 'DT' },
  adpCompanyCode: 'x1',
  paychexClientId: '00420042',
};

export const csvOf = ({ text }) => text.replace('\uFEFF', '').trimEnd().split('\r\n');

/** The text of each page, on one line. */
export const pagesOf = async (bytes) =>
  (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));

export async function payrollCompany(server: TestServer) {
  const company = await foundCompany(server);
  const { owner, companyId } = company;
  return {
    ...company,
    save: (settings) => owner.api.exports.saveSettings({ companyId, ...DEFAULT_PAYROLL_SETTINGS, ...settings }),
    async hirePaid(name: string, payrollId: string | null) {
      const member = await company.hire({ name, email: `${crypto.randomUUID()}@example.test` });
      await owner.api.members.update({ ...member.key, payrollId });
      return member;
    },
    /** Waits for an export that may be refused. */
    async outcomeOf(request) {
      let job = await owner.api.exports.create({ companyId, ...MARCH, ...request });
      while (job.status === 'queued') job = await sleep(20).then(() => owner.api.exports.get({ id: job.id }));
      return job;
    },
  };
}
