import { kioskProblem } from '@timekeeping/contract';
import { type Instant, MINUTE, type WorkState } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { open } from '../procedure.ts';
import { write } from '../write.ts';
import { kioskOf } from './device.ts';
import { selectWorkers } from './keys.ts';

const SEEN_PRECISION = 5 * MINUTE;

interface Standing {
  state: WorkState;
  lastPunchAt: Instant | null;
  deadline: Instant | null;
}
const NEVER_PUNCHED: Standing = { state: 'off', lastPunchAt: null, deadline: null };

/** By person, across all their branches. */
async function standingsAt(db: Db, companyId: string, branchId: string): Promise<Map<string, Standing>> {
  const rows = await db
    .selectFrom('memberships as here')
    .innerJoin('memberships as seat', 'seat.personId', 'here.personId')
    .innerJoin('statuses', 'statuses.membershipId', 'seat.id')
    .select(['here.personId', 'statuses.state', 'statuses.lastPunchAt', 'statuses.deadline'])
    .where('here.companyId', '=', companyId)
    .where('here.branchId', '=', branchId)
    .where('statuses.lastPunchAt', 'is not', null)
    .orderBy('statuses.lastPunchAt')
    .execute();
  const standings = new Map<string, Standing>();
  for (const { personId, ...row } of rows) {
    // A stint that began at one branch stays open there, also when its break is punched at another.
    const running = standings.get(personId);
    standings.set(personId, running && running.state !== 'off' ? { ...running, lastPunchAt: row.lastPunchAt } : row);
  }
  return standings;
}

export const roster = open.kiosks.roster.handler(async ({ input, context: { service } }) => {
  const { db } = service.store;
  const kiosk = await kioskOf(service, input.secret);
  const { id, companyId, branchId } = kiosk;
  if (kiosk.revokedAt !== null) throw kioskProblem('KIOSK_REFUSED');
  if (service.now() - (kiosk.lastSeenAt ?? 0) >= SEEN_PRECISION) {
    await write(service, (tx) =>
      tx.db.updateTable('kiosks').set({ lastSeenAt: tx.now }).where('id', '=', id).execute(),
    );
  }

  const standings = await standingsAt(db, companyId, branchId);
  const workers = await selectWorkers(db, companyId)
    .where('memberships.branchId', '=', branchId)
    .where((eb) => eb('k.pinVerifier', 'is not', null).or('k.badgeDigest', 'is not', null))
    .execute();
  const people = workers.map(({ pinSalt: salt, pinVerifier: verifier, ...worker }) => ({
    ...worker,
    ...(standings.get(worker.personId) ?? NEVER_PUNCHED),
    pin: salt && verifier ? { salt, verifier } : null,
  }));
  return { ...kiosk, people, dataEpoch: service.dataEpoch };
});
