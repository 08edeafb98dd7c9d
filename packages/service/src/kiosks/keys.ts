import { BADGE_PREFIX, kioskProblem, problem, saltedPin } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import { type Standing, standingIn } from '../access/standing.ts';
import { type AuditEntry, audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import type { Db } from '../db/database.ts';
import { selectMembers } from '../members/member.ts';
import { DONE, signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';
import { DIGITS, LEGIBLE, randomCode } from './codes.ts';
import type { KioskTables } from './tables.ts';

type Keys = Partial<Omit<KioskTables['kiosk_keys'], 'personId' | 'companyId'>>;

/** A company's active members, with their PINs and badges. */
export const selectWorkers = (db: Db, companyId: string) =>
  selectMembers(db)
    .leftJoin('kiosk_keys as k', 'k.personId', 'people.id')
    .select(['people.employeeNumber', 'k.pinSalt', 'k.pinVerifier', 'k.badgeDigest'])
    .where('memberships.companyId', '=', companyId)
    .where('memberships.status', '=', 'active');

async function setKeys(tx: Tx, by: Standing, personId: string, action: AuditEntry['action'], keys: Keys) {
  await tx.db
    .insertInto('kiosk_keys')
    .values({ personId, companyId: by.companyId, ...keys })
    .onConflict((conflict) => conflict.column('personId').doUpdateSet(keys))
    .execute();
  await audit(tx, { by, action, subjectId: personId, personId });
}

export const people = signedIn.kiosks.people.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
  standingIn(viewer, companyId, 'admin');
  const rows = await selectWorkers(db, companyId).orderBy('people.searchKey').execute();
  return { people: rows.map((row) => ({ ...row, hasPin: !!row.pinVerifier, hasBadge: !!row.badgeDigest })) };
});

export const setPin = signedIn.kiosks.setPin.handler(async ({ input, context }) => {
  const { credentials } = context.service;
  const { member } = await reachMember(context.db, context.viewer, input.membershipId, 'admin');
  const { pin = randomCode(credentials, DIGITS, 6) } = input;
  const pinSalt = credentials.newSecret();
  const keys = { pinSalt, pinVerifier: credentials.digest(saltedPin(pinSalt, pin)) };
  return writeAsAdmin(context, member.companyId, async (tx, by) => {
    const workers = selectWorkers(tx.db, by.companyId);
    const worker = await workers.where('memberships.id', '=', member.membershipId).executeTakeFirst();
    if (!worker) throw problem('NOT_FOUND');
    if (!worker.employeeNumber) throw kioskProblem('PIN_NEEDS_NUMBER');
    await setKeys(tx, by, member.personId, 'pin.set', keys);
    return { pin };
  });
});

export const issueBadges = signedIn.kiosks.issueBadges.handler(({ input, context }) =>
  writeAsAdmin(context, input.companyId, async (tx, by) => {
    const { credentials } = context.service;
    const workers = await selectWorkers(tx.db, by.companyId)
      .where('memberships.id', 'in', input.membershipIds)
      .orderBy('people.searchKey')
      .execute();
    if (workers.length < new Set(input.membershipIds).size) throw problem('NOT_FOUND');
    const badges = [];
    // One for each person: a second, for their other branch, would replace the first.
    for (const worker of new Map(workers.map((one) => [one.personId, one])).values()) {
      const badge = BADGE_PREFIX + randomCode(credentials, LEGIBLE, 24);
      await setKeys(tx, by, worker.personId, 'badge.issued', { badgeDigest: credentials.digest(badge) });
      badges.push({ ...worker, badge });
    }
    return { badges };
  }),
);

export const clearKeys = signedIn.kiosks.clearKeys.handler(async ({ input, context }) => {
  const { member } = await reachMember(context.db, context.viewer, input.membershipId, 'admin');
  await writeAsAdmin(context, member.companyId, (tx, by) =>
    setKeys(tx, by, member.personId, 'kiosk_keys.cleared', { pinSalt: null, pinVerifier: null, badgeDigest: null }),
  );
  return DONE;
});
