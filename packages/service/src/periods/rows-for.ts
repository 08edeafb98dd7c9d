import { chunksOf } from '../db/chunks.ts';

/** By person and not by company, so that a team's timesheets cost the same in a company of any size. */
export async function rowsFor<Row>(
  members: { personId: string }[],
  query: (personIds: string[]) => { execute(): Promise<Row[]> },
) {
  const parts = [];
  for (const ids of chunksOf([...new Set(members.map(({ personId }) => personId))]))
    parts.push(await query(ids).execute());
  return parts.flat();
}
