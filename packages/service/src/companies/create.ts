import { problem } from '@timekeeping/contract';
import { PRESETS } from '@timekeeping/rules';
import type { Viewer } from '../access/viewer.ts';
import { userOf } from '../accounts/sessions.ts';
import { audit } from '../audit/audit.ts';
import { branchRecord } from '../audit/company-records.ts';
import { nameLeaveTypes } from '../leave/setup.ts';
import { addPerson } from '../members/people.ts';
import { seatPerson } from '../members/seats.ts';
import { ALWAYS, addPolicyChange } from '../policies/layers.ts';
import type { Service } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import { wordsIn } from '../words/index.ts';
import { write } from '../write.ts';

export const mayCreateCompany = (service: Service, viewer: Viewer) => viewer.isOperator || service.settings.signUpOpen;

export const create = signedIn.companies.create.handler(({ input, context: { service, viewer } }) => {
  if (!mayCreateCompany(service, viewer)) throw problem('NOT_PERMITTED');
  const { name, timeZone, preset } = input;
  const { names } = wordsIn(input.language);

  return write(service, async (tx) => {
    const { db, newId } = tx;
    const [companyId, branchId, departmentId, teamId] = [newId(), newId(), newId(), newId()];
    const created = { createdBy: viewer.userId, createdAt: tx.now };
    await db
      .insertInto('companies')
      .values({ id: companyId, name, timeZone, mapProvider: 'none', rulesVersion: newId(), ...created })
      .execute();
    await db.insertInto('branches').values({ id: branchId, companyId, name: names.branch, timeZone }).execute();
    await db.insertInto('departments').values({ id: departmentId, companyId, name: names.department }).execute();
    await db.insertInto('teams').values({ id: teamId, companyId, branchId, departmentId, name: names.team }).execute();
    await nameLeaveTypes(db, companyId, names.leave);

    const { displayName, email } = await userOf(db, viewer.userId);
    const personId = await addPerson(tx, companyId, { name: displayName, email, userId: viewer.userId });
    const by = { companyId, personId };
    const records = [branchRecord({ id: branchId, timeZone })];
    await audit(tx, { by, action: 'company.created', subjectId: companyId, data: { timeZone, branchId }, records });
    await addPolicyChange(tx, by, { branchId: null, effectiveFrom: ALWAYS, fields: PRESETS[preset] });
    const membershipId = await seatPerson(tx, by, { personId, branchId, teamId, role: 'admin', status: 'active' });
    return { id: companyId, branchId, departmentId, teamId, membershipId };
  });
});
