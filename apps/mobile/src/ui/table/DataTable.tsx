import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { toggled } from '../choices';
import { Face } from '../Face';
import { rowKeys } from '../keyboard/keys';
import { LongList } from '../LongList';
import { Divider } from '../layout';
import { useTextScale } from '../text-scale';
import { size, useIsWide } from '../theme';
import { usePullToRefresh } from '../usePullToRefresh';
import { useWidth } from '../useWidth';
import { type Column, fittingColumns, type Sort, sorted, widened } from './columns';
import { RowCheck } from './RowCheck';
import { TableHead } from './TableHead';
import { NarrowRow, TableRow } from './TableRow';

interface DataTableProps<Item> {
  label: string;
  rows: readonly Item[];
  keyOf: (item: Item) => string;
  columns: readonly Column<Item>[];
  /** A row's content on phones, and wherever else the columns do not fit. */
  renderRow: (item: Item) => ReactNode;
  onRowPress?: (item: Item) => void;
  /** Marks the row whose detail is open. */
  activeKey?: string | null;
  selection?: { keys: readonly string[]; onChange: (keys: string[]) => void; nameOf: (item: Item) => string };
  empty?: ReactNode;
  /** Takes the rest of a `Screen` with `scroll={false}`, and scrolls under its headings. */
  fill?: boolean;
  onRefresh?: () => Promise<unknown>;
}

const VIRTUALISED_ABOVE = 100;
const ROW_PADDING = 34;

export function DataTable<Item>(props: DataTableProps<Item>) {
  const { label, keyOf, renderRow, onRowPress, activeKey, selection, empty, fill } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  const [width, onLayout] = useWidth();
  const [sort, setSort] = useState<Sort>();
  const refreshControl = usePullToRefresh(props.onRefresh);

  const sortBy = props.columns.find(({ title }) => title === sort?.title)?.sortBy;
  const rows = useMemo(() => sorted(props.rows, sortBy, sort?.descending ?? false), [props.rows, sortBy, sort]);
  const scale = useTextScale();
  const room = width ? (width - ROW_PADDING - (selection ? size.target : 0)) / scale : Number.POSITIVE_INFINITY;
  const columns = useMemo(
    () => (wide ? widened(fittingColumns(props.columns, room), scale) : null),
    [wide, props.columns, room, scale],
  );
  const selected = useMemo(() => new Set(selection?.keys), [selection?.keys]);

  // While this stays the same function, a long list draws only the rows that have changed.
  const draw = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const key = keyOf(item);
      const check = selection && (
        <RowCheck
          label={t('table.select', { name: selection.nameOf(item) })}
          checked={selected.has(key)}
          onPress={() => selection.onChange(toggled(selection.keys, key))}
        />
      );
      const row = { index, check, active: key === activeKey, onPress: onRowPress && (() => onRowPress(item)) };
      return (
        <>
          {index > 0 && <Divider />}
          {columns ? (
            <TableRow {...row} item={item} columns={columns} />
          ) : (
            <NarrowRow {...row}>{renderRow(item)}</NarrowRow>
          )}
        </>
      );
    },
    [keyOf, selection, selected, activeKey, onRowPress, columns, renderRow, t],
  );

  function body() {
    if (rows.length > VIRTUALISED_ABOVE) {
      return (
        <View style={fill ? { flex: 1 } : { height: height * 0.7 }}>
          <LongList data={rows} keyExtractor={keyOf} renderItem={draw} refreshControl={refreshControl} />
        </View>
      );
    }
    const all = (
      <View {...rowKeys}>
        {rows.map((item, index) => (
          <View key={keyOf(item)}>{draw({ item, index })}</View>
        ))}
      </View>
    );
    if (!fill) return all;
    return (
      <ScrollView nestedScrollEnabled refreshControl={refreshControl} keyboardShouldPersistTaps="handled">
        {all}
      </ScrollView>
    );
  }

  if (rows.length === 0) return empty ? <Face padding={0}>{empty}</Face> : null;

  const allSelected = selection && rows.every((item) => selected.has(keyOf(item)));
  const checkAll = selection && (
    <RowCheck
      label={t('action.selectAll')}
      checked={allSelected || (selected.size > 0 && 'mixed')}
      onPress={() => selection.onChange(allSelected ? [] : rows.map(keyOf))}
    />
  );
  return (
    <Face
      // In browsers the role picks the element, and `onLayout` would go on watching the one that was replaced.
      key={columns ? 'table' : 'list'}
      role={columns ? 'table' : 'list'}
      aria-label={label}
      aria-rowcount={columns ? rows.length + 1 : undefined}
      padding={0}
      gap={0}
      onLayout={onLayout}
      style={fill && (rows.length > VIRTUALISED_ABOVE ? { flex: 1 } : { flexShrink: 1 })}
    >
      {columns && <TableHead columns={columns} sort={sort} onSort={setSort} check={checkAll} />}
      {body()}
    </Face>
  );
}
