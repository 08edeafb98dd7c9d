import { MAX_SUMMARY_COLUMNS, type PayrollSettings, SUMMARY_FIELDS } from '@timekeeping/contract';
import { useTranslation } from '@/i18n';
import { Button, Columns, Divider, IconButton, Row, Select, Stack, Text, TextField } from '@/ui';

type Column = PayrollSettings['columns'][number];

interface ColumnsFieldProps {
  value: Column[];
  onChange: (columns: Column[]) => void;
  error?: string;
}

export function ColumnsField({ value: columns, onChange, error }: ColumnsFieldProps) {
  const { t } = useTranslation('export');
  const nameOf = (field: Column['field']) => t(`field.${field}`);
  const replace = (at: number, count: number, ...others: Column[]) =>
    onChange([...columns.slice(0, at), ...others, ...columns.slice(at + count)]);
  const unused = SUMMARY_FIELDS.find((field) => !columns.some((column) => column.field === field)) ?? 'name';

  return (
    <Stack>
      {columns.map((column, at) => {
        const number = at + 1;
        const before = columns[at - 1];
        return (
          // biome-ignore lint/suspicious/noArrayIndexKey: a column is known only by its place
          <Stack key={at}>
            <Row align="flex-end" gap={4}>
              <Stack grow>
                <Columns minWidth={160} gap={8}>
                  <Select
                    label={t('setup.column', { number })}
                    options={SUMMARY_FIELDS.map((field) => ({ value: field, label: nameOf(field) }))}
                    value={column.field}
                    onChange={(field) => replace(at, 1, { field, heading: nameOf(field) })}
                  />
                  <TextField
                    label={t('setup.heading', { number })}
                    value={column.heading}
                    onChange={(heading) => replace(at, 1, { ...column, heading })}
                  />
                </Columns>
              </Stack>
              <IconButton
                icon="chevronUp"
                label={t('setup.moveUp', { number })}
                disabled={!before}
                onPress={() => before && replace(at - 1, 2, column, before)}
              />
              <IconButton icon="trash" label={t('setup.remove', { number })} onPress={() => replace(at, 1)} />
            </Row>
            <Divider />
          </Stack>
        );
      })}
      {error ? (
        <Text variant="small" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      <Button
        icon="plus"
        label={t('setup.add')}
        disabled={columns.length >= MAX_SUMMARY_COLUMNS}
        onPress={() => onChange([...columns, { field: unused, heading: nameOf(unused) }])}
        style={{ alignSelf: 'flex-start' }}
      />
    </Stack>
  );
}
