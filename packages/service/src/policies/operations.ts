import { problem } from '@timekeeping/contract';
import { addDays, instantOf, type LocalDate, localDate, policyOn } from '@timekeeping/rules';
import { seesBranch, standingIn } from '../access/standing.ts';
import { partOfCompany, writeAsAdmin } from '../companies/parts.ts';
import { rulesChanged } from '../companies/rules.ts';
import { companyTimeZone } from '../companies/time-zone.ts';
import { catchUpDays, markDaysOutdated } from '../days/catch-up.ts';
import type { Db } from '../db/database.ts';
import { refuseIfLocked } from '../periods/locks.ts';
import { DONE, signedIn } from '../procedure.ts';
import { ALWAYS, addPolicyChange, layerPolicies, policyChangesOf } from './layers.ts';

const timeZoneOf = async (db: Db, companyId: string, branchId: string | null) =>
  branchId
    ? (await partOfCompany(db, 'branches', { companyId, id: branchId })).timeZone
    : companyTimeZone(db, companyId);

const firstOfMonth = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

export const policies = {
  change: signedIn.policies.change.handler(async ({ input, context }) => {
    const { companyId, branchId = null, effectiveFrom: chosenDate, inherit, ...fields } = input;
    if (inherit.length > 0 && !branchId) throw problem('BAD_INPUT', { message: 'Only a branch can inherit a rule.' });
    await writeAsAdmin(context, companyId, async (tx, by) => {
      const timeZone = await timeZoneOf(tx.db, companyId, branchId);
      const effectiveFrom = chosenDate ?? localDate(tx.now, timeZone);
      await refuseIfLocked(tx.db, companyId, { from: effectiveFrom });
      await addPolicyChange(tx, by, { branchId, effectiveFrom, fields, inherit });
      await rulesChanged(tx, companyId);
      await markDaysOutdated(tx, { companyId, branchId }, instantOf(effectiveFrom, '00:00', timeZone));
    });
    await catchUpDays(context.service, companyId);
    return DONE;
  }),

  preview: signedIn.policies.preview.handler(async ({ input, context: { service, db, viewer } }) => {
    const { companyId, branchId = null, ...fields } = input;
    standingIn(viewer, companyId, 'admin');
    const now = service.now();
    const to = addDays(firstOfMonth(localDate(now, await timeZoneOf(db, companyId, branchId))), -1);
    const month = { from: firstOfMonth(to), to };
    return { ...month, people: await service.runTask('previewPolicy', { companyId, branchId, fields, month, now }) };
  }),

  get: signedIn.policies.get.handler(async ({ input, context: { service, db, viewer } }) => {
    const { companyId, branchId = null } = input;
    const standing = standingIn(viewer, companyId, 'admin');
    const shown = (id: string | null) => id === null || seesBranch(standing, id);
    if (!shown(branchId)) throw problem('NOT_FOUND');
    const timeZone = await timeZoneOf(db, companyId, branchId);
    const changes = (await policyChangesOf(db, companyId)).filter((change) => shown(change.branchId));
    const date = input.date ?? localDate(service.now(), timeZone);
    return {
      policy: policyOn({ timeZone, policies: layerPolicies(changes, branchId) }, date),
      changes: changes.map((change) => ({
        ...change,
        effectiveFrom: change.effectiveFrom === ALWAYS ? null : change.effectiveFrom,
      })),
    };
  }),
};
