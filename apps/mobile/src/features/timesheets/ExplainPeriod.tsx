import type { Period } from '@timekeeping/rules';
import type { Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Dialog, Face, ListRow, Text } from '@/ui';
import { TotalRow } from '../explain/ExplainDialog';
import { FIGURE_NAMES, type FigureKey } from '../explain/figures';

const MAX_LISTED = 50;

interface ExplainPeriodProps {
  figure: FigureKey;
  period: Period;
  sheets: readonly Timesheet[];
  onOpen: (sheet: Timesheet) => void;
  onClose: () => void;
}

/** Everyone's total opens onto the timesheets that it adds up, the largest first. */
export function ExplainPeriod({ figure, period, sheets, onOpen, onClose }: ExplainPeriodProps) {
  const { t } = useTranslation(['timesheets', 'explain', 'common']);
  const format = useFormat();
  const sumOf = (some: readonly Timesheet[]) =>
    format.duration(some.reduce((sum, { totals }) => sum + totals[figure], 0));
  const terms = sheets
    .filter(({ totals }) => totals[figure] !== 0)
    .sort((a, b) => Math.abs(b.totals[figure]) - Math.abs(a.totals[figure]));
  const rest = terms.slice(MAX_LISTED);

  return (
    <Dialog
      title={`${t(`common:hours.${FIGURE_NAMES[figure]}`)} ${sumOf(terms)}`}
      subtitle={format.dateRange(period.from, period.to)}
      width={560}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t(terms.length > 0 ? 'explain.hint' : 'explain:total.none')}
      </Text>
      <Face rows>
        {terms.slice(0, MAX_LISTED).map((sheet) => (
          <ListRow
            key={sheet.membershipId}
            title={sheet.name}
            subtitle={sheet.branchName}
            trailing={<Text mono>{sumOf([sheet])}</Text>}
            onPress={() => {
              onClose();
              onOpen(sheet);
            }}
          />
        ))}
        {rest.length > 0 && <TotalRow title={t('explain.rest', { count: rest.length })} total={sumOf(rest)} />}
        <TotalRow title={t('common:word.total')} total={sumOf(terms)} />
      </Face>
    </Dialog>
  );
}
