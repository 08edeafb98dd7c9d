import { type Column, DataTable, type Measure, type Naming, Row, Stack, Text } from '@/ui';

export interface TableProps<Item> extends Naming<Item> {
  /** The heading of the first column. */
  subject: string;
  rows: readonly Item[];
  measures: readonly Measure<Item>[];
  onRowPress?: (item: Item) => void;
}

export function MeasureTable<Item>({
  subject,
  measures,
  nameOf,
  detailOf,
  ...table
}: TableProps<Item> & { label: string }) {
  const name = (item: Item) => (
    <Stack gap={0}>
      <Text variant="small" strong>
        {nameOf(item)}
      </Text>
      {detailOf?.(item) ? (
        <Text variant="caption" tone="muted">
          {detailOf(item)}
        </Text>
      ) : null}
    </Stack>
  );
  const figure = ({ value, text }: Measure<Item>, item: Item) => (
    <Text variant="small" mono tone={value(item) === 0 ? 'muted' : 'text'}>
      {text(item)}
    </Text>
  );
  const columns: Column<Item>[] = [
    { title: subject, flex: 1.4, render: name },
    ...measures.map((measure) => ({
      title: measure.label,
      flex: 0.9,
      align: 'right' as const,
      sortBy: measure.value,
      render: (item: Item) => figure(measure, item),
    })),
  ];
  const narrow = (item: Item) => (
    <>
      {name(item)}
      <Row wrap gap={0} style={{ columnGap: 16 }}>
        {measures.map((measure) => (
          <Text key={measure.label} variant="caption" tone="muted">
            {measure.label} {figure(measure, item)}
          </Text>
        ))}
      </Row>
    </>
  );
  return <DataTable {...table} columns={columns} renderRow={narrow} />;
}
