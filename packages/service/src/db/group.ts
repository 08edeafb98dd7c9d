/** Looks rows up by their member, for joining several reads in memory. */
export function byMembership<Row extends { membershipId: string }>(rows: readonly Row[]) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.membershipId);
    if (group) group.push(row);
    else groups.set(row.membershipId, [row]);
  }
  return ({ membershipId }: { membershipId: string }): Row[] => groups.get(membershipId) ?? [];
}
