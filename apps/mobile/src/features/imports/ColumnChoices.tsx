import { ENCODINGS, IMPORT_FIELDS, type ImportChoices, type ImportField } from '@timekeeping/contract';
import { useTranslation } from '@/i18n';
import { Columns, Face, Section, Select } from '@/ui';
import type { ChoicesProps } from './Questions';

/** A time clock's log has no headings, and about this many columns. */
const UNNAMED_COLUMNS = Array<string>(8).fill('');

export function ColumnChoices({ job: { kind, choices }, preview: { layout }, disabled, onChoose }: ChoicesProps) {
  const { t } = useTranslation('imports');
  const options = (layout.headings.length > 0 ? layout.headings : UNNAMED_COLUMNS).map((heading, value) => ({
    value,
    label: heading || t('choice.column', { number: value + 1 }),
  }));
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  return (
    <Section title={t('choice.columns')} description={t('choice.columnsHint')}>
      <Face>
        <Columns minWidth={140} gap={12}>
          {fields.map((field) => (
            <Select
              key={field}
              label={t(`field.${field}`)}
              noneLabel={t('choice.unused')}
              disabled={disabled}
              options={options}
              value={layout.columns[field]}
              onChange={(column: number | null) =>
                onChoose({ columns: { ...layout.columns, [field]: column ?? undefined } })
              }
            />
          ))}
        </Columns>
        {layout.sheets.length === 0 && (
          <Select
            label={t('choice.encoding')}
            hint={t('choice.encodingHint')}
            noneLabel={t('choice.detected')}
            disabled={disabled}
            options={ENCODINGS.map((value) => ({ value, label: t(`encoding.${value}`), detail: value }))}
            value={choices.encoding}
            onChange={(encoding: ImportChoices['encoding'] | null) => onChoose({ encoding: encoding ?? undefined })}
          />
        )}
      </Face>
    </Section>
  );
}
