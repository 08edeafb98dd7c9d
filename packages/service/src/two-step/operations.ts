import { securityProblem } from '@timekeeping/contract';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { DONE, signedIn } from '../procedure.ts';
import { confirmedAuthenticator } from './codes.ts';
import { begin, confirm, renewCodes, turnOff } from './enrolment.ts';

export const twoStep = {
  begin,
  confirm,
  renewCodes,
  turnOff,

  rule: signedIn.twoStep.rule.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
    standingIn(viewer, companyId, 'admin');
    const rule = await db
      .selectFrom('two_step_rules')
      .selectAll()
      .where('companyId', '=', companyId)
      .executeTakeFirst();
    const managing = db
      .selectFrom('memberships')
      .select('personId')
      .where('companyId', '=', companyId)
      .where('status', '=', 'active')
      .where('role', '!=', 'employee');
    const managers = await db
      .selectFrom('people')
      .leftJoin('authenticators', 'authenticators.userId', 'people.userId')
      .select(['people.id as personId', 'people.name', 'people.email', 'authenticators.confirmedAt'])
      .where('people.id', 'in', managing)
      .orderBy('people.searchKey')
      .execute();
    return {
      required: Boolean(rule),
      managers: managers.map((row) => ({ ...row, enrolled: row.confirmedAt !== null })),
    };
  }),

  setRule: signedIn.twoStep.setRule.handler(({ input: { companyId, required }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      if (required && !(await confirmedAuthenticator(tx.db, context.viewer.userId)))
        throw securityProblem('TWO_STEP_IS_OFF');
      await tx.db.deleteFrom('two_step_rules').where('companyId', '=', companyId).execute();
      if (required) await tx.db.insertInto('two_step_rules').values({ companyId }).execute();
      await audit(tx, { by, action: 'two_step.rule_changed', subjectId: companyId, data: { required } });
      return DONE;
    }),
  ),
};
