import { type Inputs, MAX_EVIDENCE_DAYS, MAX_EXPORT_DAYS, problem } from '@timekeeping/contract';
import { covers, scopeOf } from '@timekeeping/rules';
import { seesBranch, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { countRequest } from '../accounts/attempts.ts';
import { audit } from '../audit/audit.ts';
import { partOfCompany } from '../companies/parts.ts';
import { checkRange } from '../days/range.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { exportableIds } from './coverage.ts';
import { packOwnerOf } from './evidence-access.ts';
import { FORMATS } from './formats.ts';
import { payrollSettingsOf } from './settings.ts';
import { fileSightOf } from './sight.ts';
import type { ExportRow } from './tables.ts';

/** In 15 minutes. A company's exports run in turn, and one worker must not hold up its payroll. */
const MAX_OWN_PACKS = 10;

export const present = (row: ExportRow) => ({
  ...row,
  notices: fromJson(row.notices),
  fileName: FORMATS[row.format].fileName(row, fromJson(row.settings)),
});

/** Who asks, whom the file covers and what it may hold. */
async function coverageOf(db: Db, viewer: Viewer, input: Inputs['exports']['create'] & Pick<ExportRow, 'format'>) {
  const { companyId, format, branchId = null, teamId = null } = input;
  const owner = format === 'evidence' && packOwnerOf(viewer, input);
  if (owner) {
    const sight = fileSightOf({ seesCoordinates: true, seesPayrollDetails: true }, format);
    return {
      by: owner,
      filter: { branchId: null, teamId: null, personId: owner.personId },
      sight,
      membershipIds: null,
    };
  }

  const by = standingIn(viewer, companyId, 'dept_manager');
  if (branchId) await partOfCompany(db, 'branches', { companyId, id: branchId });
  const team = teamId && (await partOfCompany(db, 'teams', { companyId, id: teamId }));
  const reachesTeam =
    !team ||
    (by.auditor ? seesBranch(by, team.branchId) : covers(scopeOf(by.seats, 'dept_manager'), { ...team, teamId }));
  if (!reachesTeam || (branchId && !seesBranch(by, branchId))) throw problem('NOT_PERMITTED');
  const filter = { branchId, teamId, personId: null };
  const membershipIds = by.role === 'admin' ? null : toJson(await exportableIds(db, by, filter));
  return { by, filter, sight: fileSightOf(by, format), membershipIds };
}

export const create = signedIn.exports.create.handler(async ({ input, context: { service, db, viewer } }) => {
  const { companyId, from, to, format, language } = input;
  const { by, filter, sight, membershipIds } = await coverageOf(db, viewer, input);
  checkRange(input, format === 'evidence' ? MAX_EVIDENCE_DAYS : MAX_EXPORT_DAYS);
  const request = { format, from, to, ...filter };
  const layout = { ...sight, language, settings: toJson(await payrollSettingsOf(db, companyId)) };

  return write(service, async (tx) => {
    if (filter.personId) await countRequest(tx, { [`evidence by ${viewer.userId}`]: MAX_OWN_PACKS });
    const queued = {
      status: 'queued',
      percentDone: 0,
      notices: toJson<never[]>([]),
      tries: 0,
      dueAt: tx.now,
      createdAt: tx.now,
    } as const;
    const row = await tx.db
      .insertInto('exports')
      .values({ id: tx.newId(), companyId, requestedBy: by.personId, membershipIds, ...request, ...layout, ...queued })
      .returningAll()
      .executeTakeFirstOrThrow();
    const personId = filter.personId ?? undefined;
    await audit(tx, { by, action: 'export.requested', subjectId: row.id, personId, data: request });
    tx.emit({ type: 'work', job: 'exports' });
    return present(row);
  });
});
