export function groupBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** Looks rows up by their member, for joining several reads in memory. */
export function byMembership<Row extends { membershipId: string }>(rows: readonly Row[]) {
  const groups = groupBy(rows, ({ membershipId }) => membershipId);
  return ({ membershipId }: { membershipId: string }): Row[] => groups.get(membershipId) ?? [];
}
