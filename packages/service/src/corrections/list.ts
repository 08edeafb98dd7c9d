import type { LocalDate } from '@timekeeping/rules';
import type { InferResult } from 'kysely';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';

export const selectCorrections = (db: Db) =>
  db
    .selectFrom('corrections')
    .innerJoin('people as requester', 'requester.id', 'corrections.requestedBy')
    .leftJoin('people as decider', 'decider.id', 'corrections.decidedBy')
    .selectAll('corrections')
    .select(['requester.name as requestedByName', 'decider.name as decidedByName']);

export function presentCorrection(row: InferResult<ReturnType<typeof selectCorrections>>[number]) {
  const { voids, adds } = fromJson(row.change);
  return {
    ...row,
    voids,
    adds,
    punchId: voids[0]?.id ?? null,
    proposedType: adds[0]?.type ?? null,
    proposedTime: adds[0]?.time ?? null,
    selfDeclared: row.status === 'approved' && row.decidedBy === row.personId,
  };
}

/** Those filed for the day, and those that moved a punch into it or out of it. */
export async function correctionsOfDay(
  db: Db,
  membershipId: string,
  date: LocalDate,
  punches: { correctionId: string | null; voidedBy: string | null }[],
) {
  const ids = punches.flatMap(({ correctionId, voidedBy }) => [correctionId, voidedBy]).filter((id) => id !== null);
  const rows = await selectCorrections(db)
    .where('corrections.membershipId', '=', membershipId)
    .where((eb) => eb('corrections.date', '=', date).or('corrections.id', 'in', ['', ...ids]))
    .orderBy('corrections.requestedAt')
    .execute();
  return rows.map(presentCorrection);
}
