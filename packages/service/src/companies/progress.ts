import { standingIn } from '../access/standing.ts';
import { ALWAYS, policyChangesOf } from '../policies/layers.ts';
import { signedIn } from '../procedure.ts';
import { companyRules } from './rules.ts';

export const progress = signedIn.companies.progress.handler(
  async ({ input: { companyId }, context: { db, viewer } }) => {
    standingIn(viewer, companyId, 'admin');
    const branches = [...(await companyRules(db, companyId)).values()];
    const changes = await policyChangesOf(db, companyId);
    const members = db.selectFrom('memberships').select('personId').distinct().where('companyId', '=', companyId);
    const people = await members.limit(2).execute();
    const punched = await db
      .selectFrom('statuses')
      .select('membershipId')
      .where('companyId', '=', companyId)
      .where('lastPunchAt', 'is not', null)
      .limit(1)
      .executeTakeFirst();
    return {
      fenced: branches.some(({ fences }) => fences.length > 0),
      // Confirming the rules as they stand is a dated change of no fields.
      rulesConfirmed: changes.some(({ effectiveFrom }) => effectiveFrom !== ALWAYS),
      invited: people.length > 1,
      punched: punched !== undefined,
    };
  },
);
