import { auditProblem, MAX_PERIOD_DAYS } from '@timekeeping/contract';
import type { Period } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { checkRange } from '../days/range.ts';
import type { Service } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import { csvFile } from '../reports/files.ts';
import { REPORT_TABLES } from './files.ts';
import type { Key } from './page.ts';
import type { Dates } from './span.ts';
import { openTrail } from './trail.ts';

const PAGE = 50;

function keyOf(cursor: string): Key {
  const [at, chainId = '', seq] = cursor.split('|');
  return { at: Number(at), chainId, seq: Number(seq) };
}

function reportFor({ input, context }: { input: Dates & Period; context: { service: Service; viewer: Viewer } }) {
  const { service, viewer } = context;
  const standing = standingIn(viewer, input.companyId, 'team_lead');
  checkRange(input, MAX_PERIOD_DAYS);
  return service.runTask('readAuditReport', { ...input, standing, now: service.now() });
}

export const auditLog = {
  list: signedIn.audit.list.handler(async ({ input, context: { db, viewer } }) => {
    const { readPage } = await openTrail(db, { ...input, standing: standingIn(viewer, input.companyId) });
    const { entries, next } = await readPage(PAGE, input.before ? keyOf(input.before) : null);
    return { entries, next: next && `${next.at}|${next.chainId}|${next.seq}` };
  }),

  listFile: signedIn.audit.listFile.handler(async ({ input, context: { service, db, viewer } }) => {
    const filter = { ...input, standing: standingIn(viewer, input.companyId) };
    // A refusal is made here, since a task's errors lose their status.
    await openTrail(db, filter);
    const table = await service.runTask('readTrailTable', filter);
    if (!table) throw auditProblem('TOO_MANY_ENTRIES');
    return csvFile(['audit-trail', input.from, input.to].filter(Boolean).join('_'), table);
  }),

  report: signedIn.audit.report.handler(reportFor),

  reportFile: signedIn.audit.reportFile.handler(async (call) => {
    const { part, from, to } = call.input;
    return csvFile(`audit-${part}_${from}_${to}`, REPORT_TABLES[part](await reportFor(call)));
  }),
};
