import type { Database } from '../db/database.ts';

type Column<Row> = keyof Row & string;

/** What happens to the rows of one table that belong to one person. */
export interface Handling<Row> {
  /** The column that tells whose a row is, and what it holds the id of. */
  whose: [of: 'account' | 'session' | 'person' | 'membership' | 'punch', column: Column<Row>];
  /**
   * When an admin decides "done". Values overwrite their columns. An account's rows are touched only if no other
   * company needs the account. `apart` is for what `erase.ts` and `deciding.ts` do themselves.
   */
  erase: 'keep' | 'delete' | 'apart' | Partial<Row>;
  /** When the company's retention period has passed since the erasure. An account's rows are gone by then. */
  purge: 'keep' | 'delete';
  /** The columns of "Download my data". Never a hash, a secret or anything of another person's. */
  download: Column<Row>[];
  /** Those of them that hold JSON. */
  json?: Column<Row>[];
  /** Where one person can have thousands of rows: an indexed column by which they are changed in batches. */
  batchBy?: Column<Row>;
}

export type Inventory = { [Table in keyof Database]: Handling<Database[Table]>[] };
