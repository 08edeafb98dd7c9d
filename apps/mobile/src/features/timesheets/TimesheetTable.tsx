import type { Minutes } from '@timekeeping/rules';
import { useMemo } from 'react';
import type { Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { type Column, DataTable, EmptyState, Row, Stack, Text } from '@/ui';
import { FIGURE_NAMES, type FigureKey, PREMIUM_FIGURES, toneOf, totalFiguresOf } from '../explain/figures';
import { AnswerMark, ApprovalMark, PointMarks } from './marks';

interface TimesheetTableProps {
  sheets: readonly Timesheet[];
  /** The figures that get a column. */
  figures: readonly FigureKey[];
  fill: boolean;
  openId: string | undefined;
  onOpen: (sheet: Timesheet) => void;
  selection?: { keys: string[]; onChange: (keys: string[]) => void };
}

const keyOf = ({ membershipId }: Timesheet) => membershipId;
const WIDTHS: Partial<Record<FigureKey, number>> = { overtimeMin: 104, doubleTimeMin: 104 };

function Hours({ totals, figure }: { totals: Minutes; figure: FigureKey }) {
  const minutes = totals[figure];
  return (
    <Text variant="small" mono strong={figure === 'workedMin'} tone={minutes ? toneOf(figure, minutes) : 'muted'}>
      {useFormat().duration(minutes)}
    </Text>
  );
}

function Who({ sheet: { name, branchName, status } }: { sheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  return (
    <Stack gap={0} style={{ flexShrink: 1 }}>
      <Text variant="small" strong>
        {name}
      </Text>
      <Text variant="caption" tone="muted">
        {status === 'removed' ? t('left', { branch: branchName }) : branchName}
      </Text>
    </Stack>
  );
}

function NarrowSheet({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const { totals } = sheet;
  const figures = totalFiguresOf(totals).filter((figure) => figure === 'workedMin' || toneOf(figure, totals[figure]));
  return (
    <>
      <Row align="flex-start" justify="space-between">
        <Who sheet={sheet} />
        <Stack gap={0} align="flex-end">
          {figures.map((figure) => (
            <Text key={figure} variant="caption" tone="muted">
              {t(`hours.${FIGURE_NAMES[figure]}`)} <Hours totals={totals} figure={figure} />
            </Text>
          ))}
        </Stack>
      </Row>
      <Row wrap gap={4}>
        {sheet.answer && <AnswerMark sheet={sheet} />}
        {sheet.approval && <ApprovalMark sheet={sheet} />}
        <PointMarks sheet={sheet} />
      </Row>
    </>
  );
}

export function TimesheetTable({ sheets, figures, fill, openId, onOpen, selection }: TimesheetTableProps) {
  const { t } = useTranslation(['timesheets', 'common']);
  // The table sorts again whenever a column's `sortBy` is a new function.
  const columns = useMemo(
    (): Column<Timesheet>[] => [
      {
        title: t('common:word.person'),
        flex: 1.3,
        sortBy: ({ name }) => name,
        render: (sheet) => <Who sheet={sheet} />,
      },
      // Premium hours would crowd out the names. The totals above and each person's timesheet have them.
      ...figures
        .filter((figure) => !PREMIUM_FIGURES.includes(figure))
        .map(
          (figure): Column<Timesheet> => ({
            title: t(`common:hours.${FIGURE_NAMES[figure]}`),
            width: WIDTHS[figure] ?? 84,
            align: 'right',
            optional: figure === 'regularMin',
            sortBy: ({ totals }) => totals[figure],
            render: ({ totals }) => <Hours totals={totals} figure={figure} />,
          }),
        ),
      {
        title: t('column.points'),
        flex: 1.3,
        sortBy: ({ unresolved }) => -unresolved.length,
        render: (sheet) => <PointMarks sheet={sheet} />,
      },
      { title: t('column.worker'), width: 124, render: (sheet) => <AnswerMark sheet={sheet} /> },
      { title: t('column.manager'), width: 124, render: (sheet) => <ApprovalMark sheet={sheet} /> },
    ],
    [figures, t],
  );
  return (
    <DataTable
      label={t('title')}
      rows={sheets}
      keyOf={keyOf}
      columns={columns}
      renderRow={(sheet) => <NarrowSheet sheet={sheet} />}
      fill={fill}
      activeKey={openId}
      onRowPress={onOpen}
      selection={selection && { ...selection, nameOf: ({ name, branchName }) => `${name}, ${branchName}` }}
      empty={<EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />}
    />
  );
}
