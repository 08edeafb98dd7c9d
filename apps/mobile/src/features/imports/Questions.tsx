import { DATE_ORDERS, type ImportChoices, type ImportPreview } from '@timekeeping/contract';
import type { Import } from '@/data/imports';
import { useTranslation } from '@/i18n';
import { Columns, Face, Select } from '@/ui';

export interface ChoicesProps {
  job: Import;
  preview: ImportPreview;
  disabled: boolean;
  onChoose: (change: ImportChoices) => void;
}

/** What the file leaves open. Each appears once it has been asked. */
export function Questions({ job: { choices }, preview, disabled, onChoose }: ChoicesProps) {
  const { t } = useTranslation('imports');
  const { sheets } = preview.layout;
  const asksOrder = Boolean(choices.dateOrder) || preview.problems.some(({ asks }) => asks === 'dateOrder');
  if (!asksOrder && sheets.length < 2) return null;
  return (
    <Face>
      <Columns minWidth={220} gap={16}>
        {sheets.length > 1 && (
          <Select
            label={t('choice.sheet')}
            placeholder={t('choice.choose')}
            disabled={disabled}
            options={sheets.map((name) => ({ value: name, label: name }))}
            value={choices.sheet}
            onChange={(sheet: string) => onChoose({ sheet, columns: undefined })}
          />
        )}
        {asksOrder && (
          <Select
            label={t('choice.dateOrder')}
            placeholder={t('choice.choose')}
            disabled={disabled}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`choice.${value}`) }))}
            value={choices.dateOrder}
            onChange={(dateOrder: ImportChoices['dateOrder']) => onChoose({ dateOrder })}
          />
        )}
      </Columns>
    </Face>
  );
}
