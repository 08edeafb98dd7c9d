import { MAX_BULK_SHIFTS, scheduleProblem } from '@timekeeping/contract';
import type { Standing } from '../access/standing.ts';
import { batchesOf } from '../db/chunks.ts';
import type { Member } from '../members/member.ts';
import type { Service } from '../ports.ts';
import { changeShifts, type ShiftChange } from '../shifts/change.ts';
import { write } from '../write.ts';

type MemberChange = ShiftChange & { member: Member };

/** A transaction's work, in shifts: a few milliseconds' worth. Re-deriving a person costs about as much as 15. */
const BATCH_WORK = 150;
const WORK_PER_PERSON = 15;

const sizeOf = ({ add = [], remove = [] }: ShiftChange) => add.length + remove.length;

/** Gathers a bulk change, and refuses it as soon as it passes the limit, before anything is written. */
export function bulkChange(service: Service, by: Standing) {
  const changes: MemberChange[] = [];
  let shiftCount = 0;

  function include(change: MemberChange) {
    shiftCount += sizeOf(change);
    if (shiftCount > MAX_BULK_SHIFTS) throw scheduleProblem('TOO_MANY_SHIFTS');
    if (sizeOf(change) > 0) changes.push(change);
  }

  /**
   * Writes a few people at a time, so that punches get their turn in between. Each person's part is all or nothing,
   * and a change that was cut short is finished by sending it again.
   */
  async function apply() {
    const results = [];
    for (const batch of batchesOf(changes, (change) => sizeOf(change) + WORK_PER_PERSON, BATCH_WORK)) {
      const written = await write(service, async (tx) => {
        const outcomes = [];
        for (const { member, ...change } of batch) {
          const outcome = await changeShifts(tx, by, member, { ...change, skipMisfits: true });
          outcomes.push({ membershipId: member.membershipId, ...outcome });
        }
        return outcomes;
      });
      results.push(...written);
    }
    return {
      added: results.flatMap(({ membershipId, added }) => added.map((shift) => ({ ...shift, membershipId }))),
      skipped: results.flatMap(({ membershipId, skipped }) => skipped.map((shift) => ({ ...shift, membershipId }))),
      removed: results.flatMap(({ membershipId, removed }) => removed.map((shift) => ({ ...shift, membershipId }))),
    };
  }

  return { include, apply };
}
