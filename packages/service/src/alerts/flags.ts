import { nearestManagers } from '../access/managers.ts';
import type { DayChange } from '../days/store-days.ts';
import { isImportedHistory } from '../imports/published.ts';
import { findMember } from '../members/member.ts';
import type { Tx } from '../write.ts';
import { raiseAlert, resolveAlert } from './raise.ts';

const ALERTED_FLAGS = [
  { flag: 'late', kind: 'late' },
  { flag: 'missing_punch', kind: 'missing_punch' },
  { flag: 'absent', kind: 'no_show' },
] as const;

/** A flag that appears alerts the member and their nearest managers. A flag that goes takes its alerts with it. */
export async function alertOnFlags(tx: Tx, change: DayChange): Promise<void> {
  for (const { flag, kind } of ALERTED_FLAGS) {
    const was = change.before?.flags.includes(flag) ?? false;
    const is = change.after?.flags.includes(flag) ?? false;
    const cause = { kind, date: change.date };
    if (was && !is) await resolveAlert(tx, change, cause);
    const member =
      is && !was && !(await isImportedHistory(tx, change)) && (await findMember(tx.db, change.membershipId));
    if (member) await raiseAlert(tx, change, cause, [member.personId, ...(await nearestManagers(tx.db, member))]);
  }
}
