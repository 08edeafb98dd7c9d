import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface Column<Item> {
  /** Unique in its table. */
  title: string;
  /** A string or a number is drawn as text. */
  render: (item: Item) => ReactNode;
  /** In points. Columns without one share the rest by `flex`. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
  mono?: boolean;
  /** Lets a press on the heading sort the rows. */
  sortBy?: (item: Item) => string | number;
  /** Dropped first where the table is too narrow for every column. */
  optional?: boolean;
}

export interface Sort {
  title: string;
  descending: boolean;
}

export const CELL_GAP = 20;
const FLEX_MIN_WIDTH = 100;

export function cellStyle({ width, flex = 1, align }: Pick<Column<unknown>, 'width' | 'flex' | 'align'>): ViewStyle {
  return {
    ...(width ? { width } : { flex, minWidth: 0 }),
    justifyContent: 'center',
    alignItems: align === 'right' ? 'flex-end' : 'stretch',
  };
}

/** The columns that fit in a width, or null where even the needed ones do not. */
export function fittingColumns<Item>(columns: readonly Column<Item>[], room: number): readonly Column<Item>[] | null {
  const needed = columns.reduce(
    (sum, { width, flex = 1 }) => sum + (width ?? flex * FLEX_MIN_WIDTH) + CELL_GAP,
    -CELL_GAP,
  );
  if (needed <= room) return columns;
  const last = columns.filter((column) => column.optional).at(-1);
  return last
    ? fittingColumns(
        columns.filter((column) => column !== last),
        room,
      )
    : null;
}

/** Columns of a fixed width grow with their text. */
export function widened<Item>(columns: readonly Column<Item>[] | null, textScale: number) {
  return columns?.map((column) => (column.width ? { ...column, width: column.width * textScale } : column)) ?? null;
}

const collator = new Intl.Collator(undefined, { numeric: true });

export function sorted<Item>(
  rows: readonly Item[],
  sortBy: Column<Item>['sortBy'],
  descending: boolean,
): readonly Item[] {
  if (!sortBy) return rows;
  return [...rows].sort((first, second) => {
    const [a, b] = [sortBy(first), sortBy(second)];
    const order = typeof a === 'number' && typeof b === 'number' ? a - b : collator.compare(String(a), String(b));
    return descending ? -order : order;
  });
}
