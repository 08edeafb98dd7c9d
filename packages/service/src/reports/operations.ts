import { MAX_PERIOD_DAYS } from '@timekeeping/contract';
import { localDate, type Period } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { checkRange } from '../days/range.ts';
import type { Service } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import { csvFile, outlookTable, SUMMARY_TABLES } from './files.ts';

interface Call<More = unknown> {
  input: { companyId: string; branchId?: string; teamId?: string } & More;
  context: { service: Service; viewer: Viewer };
}

function summaryFor({ input, context: { service, viewer } }: Call<Period>) {
  const standing = standingIn(viewer, input.companyId, 'team_lead');
  checkRange(input, MAX_PERIOD_DAYS);
  return service.runTask('readSummary', { ...input, standing });
}

function outlookFor({ input, context: { service, viewer } }: Call) {
  const standing = standingIn(viewer, input.companyId, 'team_lead');
  return service.runTask('readOutlook', { ...input, standing, now: service.now() });
}

export const reports = {
  summary: signedIn.reports.summary.handler(summaryFor),
  summaryFile: signedIn.reports.summaryFile.handler(async (call) => {
    const { report, from, to } = call.input;
    return csvFile(`${report}_${from}_${to}`, SUMMARY_TABLES[report](await summaryFor(call)));
  }),
  overtime: signedIn.reports.overtime.handler(async (call) => ({ people: await outlookFor(call) })),
  overtimeFile: signedIn.reports.overtimeFile.handler(async (call) => {
    const people = await outlookFor(call);
    const today = localDate(call.context.service.now(), people[0]?.timeZone ?? 'UTC');
    return csvFile(`overtime-this-week_${today}`, outlookTable(people));
  }),
};
