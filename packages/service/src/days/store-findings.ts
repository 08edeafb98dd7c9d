import type { Day, Finding } from '@timekeeping/rules';
import { prepared } from '../db/prepared.ts';
import type { Tx } from '../write.ts';
import type { DayChange } from './store-days.ts';
import type { DayTables } from './tables.ts';

type Row = DayTables['open_findings'];

const openFinding = prepared((db, row: Row) =>
  db
    .insertInto('open_findings')
    .columns(['companyId', 'membershipId', 'date', 'kind', 'punchId'])
    .expression((eb) =>
      eb
        .selectFrom('punches')
        .select([
          'companyId',
          eb.val(row.membershipId).as('m'),
          eb.val(row.date).as('d'),
          eb.val(row.kind).as('k'),
          'id',
        ])
        .where('id', '=', row.punchId)
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('acceptances').select('kind').where('punchId', '=', row.punchId).where('kind', '=', row.kind),
            ),
          ),
        ),
    ),
);

const closeFinding = prepared((db, row: Omit<Row, 'companyId'>) =>
  db
    .deleteFrom('open_findings')
    .where('membershipId', '=', row.membershipId)
    .where('date', '=', row.date)
    .where('kind', '=', row.kind)
    .where('punchId', '=', row.punchId),
);

const keyOf = ({ kind, punchId }: Finding) => kind + punchId;

function onlyIn(day: Day | null, other: Day | null): Finding[] {
  const others = new Set(other?.findings.map(keyOf));
  return day?.findings.filter((finding) => !others.has(keyOf(finding))) ?? [];
}

export async function storeFindings(tx: Tx, change: DayChange): Promise<void> {
  const { before, after } = change;
  for (const finding of onlyIn(before, after)) await closeFinding(tx.db, { ...change, ...finding });
  for (const finding of onlyIn(after, before)) await openFinding(tx.db, { ...change, ...finding });
}
