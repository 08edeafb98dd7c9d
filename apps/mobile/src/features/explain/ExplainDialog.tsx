import { type LocalDate, type Minutes, type Period, totalsOf } from '@timekeeping/rules';
import { useState } from 'react';
import type { Adjustment } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Button, Dialog, Face, ListRow, Text } from '@/ui';
import { DayExplanation, type Question } from './DayExplanation';
import { FIGURE_NAMES, type FigureKey, signedMinutes } from './figures';

export function ExplainDay({ onClose, ...question }: Question & { onClose: () => void }) {
  const { t } = useTranslation('explain');
  const subtitle = useFormat().date(question.date, 'long');
  return (
    <Dialog title={t('dayTitle')} subtitle={subtitle} width={560} onClose={onClose}>
      <DayExplanation {...question} />
    </Dialog>
  );
}

/** Its figure lines up with those of the rows that open. */
export function TotalRow({ title, total }: { title: string; total: string }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Text mono strong style={{ marginRight: 30 }}>
          {total}
        </Text>
      }
    />
  );
}

interface ExplainTotalProps {
  membershipId: string;
  figure: FigureKey;
  range: Period;
  days: readonly (Minutes & { date: LocalDate })[];
  adjustments: readonly Adjustment[];
  onClose: () => void;
}

/** A total opens onto its days and adjustments, and each of those onto its minutes. */
export function ExplainTotal({ membershipId, figure, range, days, adjustments, onClose }: ExplainTotalProps) {
  const { t } = useTranslation(['explain', 'common']);
  const format = useFormat();
  const [opened, setOpened] = useState<Pick<Question, 'date' | 'adjusted'>>();
  const total = format.duration(totalsOf([...days, ...adjustments])[figure]);
  const terms = [...days, ...adjustments].filter((term) => term[figure] !== 0);
  const back = (
    <Actions>
      <Button icon="back" label={t('backToTotal')} onPress={() => setOpened(undefined)} />
    </Actions>
  );

  return (
    <Dialog
      title={opened ? t('dayTitle') : `${t(`common:hours.${FIGURE_NAMES[figure]}`)} ${total}`}
      subtitle={opened ? format.date(opened.date, 'long') : format.dateRange(range.from, range.to)}
      width={560}
      footer={opened && back}
      onClose={onClose}
    >
      {opened ? (
        <DayExplanation membershipId={membershipId} figure={figure} {...opened} />
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t(terms.length > 0 ? 'total.hint' : 'total.none')}
          </Text>
          <Face rows>
            {terms.map((term) => {
              const adjusted = 'postedOn' in term;
              const date = format.date(term.date);
              return (
                <ListRow
                  key={term.date + (adjusted ? term.postedOn : '')}
                  title={adjusted ? t('total.adjustment', { date }) : date}
                  trailing={<Text mono>{(adjusted ? signedMinutes : format.duration)(term[figure])}</Text>}
                  onPress={() => setOpened({ date: term.date, adjusted })}
                />
              );
            })}
            <TotalRow title={t('common:word.total')} total={total} />
          </Face>
        </>
      )}
    </Dialog>
  );
}
