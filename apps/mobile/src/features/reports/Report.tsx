import { type ReactNode, useState } from 'react';
import { type FileRequest, useSaveReport } from '@/data/reports';
import { errorMessage, useTranslation } from '@/i18n';
import {
  Button,
  type Column,
  DataTable,
  Face,
  type Measure,
  type Naming,
  Readout,
  Row,
  Section,
  Stack,
  Text,
  toast,
  useIsWide,
} from '@/ui';

interface TableProps<Item> extends Naming<Item> {
  /** The heading of the first column. */
  subject: string;
  rows: readonly Item[];
  measures: readonly Measure<Item>[];
  onRowPress?: (item: Item) => void;
}

interface ReportProps<Item> {
  title: string;
  /** What the chart shows, in one sentence. */
  finding: string;
  footnote?: string;
  file: FileRequest;
  table: TableProps<Item>;
  /** The chart. Without one, the table shows. */
  children?: ReactNode;
}

/** A chart under its finding, which gives way to its table. */
export function Report<Item>({ title, finding, footnote, file, table, children }: ReportProps<Item>) {
  const { t } = useTranslation('reports');
  const [asTable, setAsTable] = useState(false);
  const save = useSaveReport(file, (error) => toast.error(errorMessage(error)));
  const other = asTable ? 'chart' : 'table';
  const actions = (
    <Row gap={0} style={{ marginVertical: -8, marginRight: -8 }}>
      {children ? (
        <Button
          variant="quiet"
          label={t(`show.${other}`)}
          aria-label={t(`show.${other}Of`, { title })}
          onPress={() => setAsTable(!asTable)}
        />
      ) : null}
      <Button
        variant="quiet"
        icon="download"
        label={t('show.file')}
        aria-label={t('show.fileOf', { title })}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </Row>
  );
  return (
    <Section title={title} action={actions}>
      {asTable || !children ? (
        <MeasureTable label={title} {...table} />
      ) : (
        <Face gap={16}>
          <Text strong>{finding}</Text>
          {children}
          {footnote ? (
            <Text variant="caption" tone="muted">
              {footnote}
            </Text>
          ) : null}
        </Face>
      )}
    </Section>
  );
}

function MeasureTable<Item>({ subject, measures, nameOf, detailOf, ...table }: TableProps<Item> & { label: string }) {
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

export function Totals({ children }: { children: ReactNode }) {
  const { t } = useTranslation('reports');
  const wide = useIsWide();
  return (
    <Readout role="group" aria-label={t('totals')}>
      <Row wrap gap={12} align="flex-start" style={{ columnGap: wide ? 40 : 20 }}>
        {children}
      </Row>
    </Readout>
  );
}
