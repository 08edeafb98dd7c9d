import { type ReactNode, useState } from 'react';
import { type FileRequest, useSaveReport } from '@/data/reports';
import { errorMessage, useTranslation } from '@/i18n';
import { Button, Face, Row, Section, Text, toast } from '@/ui';
import { CsvButton } from './CsvButton';
import { MeasureTable, type TableProps } from './MeasureTable';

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
      <CsvButton title={title} save={save} />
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
