import { companyProblem } from '@timekeeping/contract';
import { covers, localDate, policyOn, scopeOf } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { DONE, signedIn } from '../procedure.ts';
import { create } from './create.ts';
import { partsOfCompany, writeAsAdmin } from './parts.ts';
import { progress } from './progress.ts';
import { rulesAtVersion } from './rules.ts';

export const companies = {
  create,
  progress,

  get: signedIn.companies.get.handler(async ({ input: { companyId }, context: { service, db, viewer } }) => {
    const standing = standingIn(viewer, companyId, 'team_lead');
    const { auditor } = standing;
    const scope = { ...scopeOf(standing.seats), ...(auditor && { everyone: auditor.branchId === null }) };
    const company = await db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();

    const teams = (await partsOfCompany(db, 'teams', companyId)).filter(
      ({ id, departmentId, branchId }) => covers(scope, { teamId: id, departmentId }) || branchId === auditor?.branchId,
    );
    const ownBranchIds = viewer.memberships.filter(({ active }) => active).map(({ branchId }) => branchId);
    const inScope = new Set([
      auditor?.branchId,
      ...ownBranchIds,
      ...teams.flatMap((team) => [team.branchId, team.departmentId]),
    ]);
    const shown = (id: string) => scope.everyone || inScope.has(id);
    const rules = await rulesAtVersion(db, companyId, company.rulesVersion);
    return {
      ...company,
      teams,
      branches: (await partsOfCompany(db, 'branches', companyId))
        .filter(({ id }) => shown(id) && rules.has(id))
        .map((branch) => ({
          ...branch,
          weekStart: policyOn(rules.get(branch.id), localDate(service.now(), branch.timeZone)).weekStart,
        })),
      sites: (await partsOfCompany(db, 'sites', companyId)).filter(({ branchId }) => shown(branchId)),
      departments: (await partsOfCompany(db, 'departments', companyId)).filter(({ id }) => shown(id)),
    };
  }),

  update: signedIn.companies.update.handler(({ input: { companyId, ...fields }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      // Giving a token is choosing Mapbox, unless the same request says otherwise.
      const mapProvider = fields.mapProvider ?? (fields.mapboxToken ? 'mapbox' : undefined);
      const company = await tx.db
        .updateTable('companies')
        .set((eb) => ({ ...fields, mapProvider: mapProvider ?? eb.ref('mapProvider') }))
        .where('id', '=', companyId)
        .returning(['name', 'mapProvider', 'mapboxToken'])
        .executeTakeFirstOrThrow();
      if (company.mapProvider === 'mapbox' && !company.mapboxToken) throw companyProblem('MAP_TOKEN_MISSING');
      await audit(tx, {
        by,
        action: 'company.changed',
        subjectId: companyId,
        data: { mapProvider: company.mapProvider },
      });
      return DONE;
    }),
  ),
};
