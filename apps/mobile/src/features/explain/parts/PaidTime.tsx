import { PAY_RULES } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Divider, Section } from '@/ui';
import { FIGURE_NAMES, PAID_FIGURES, toneOf } from '../figures';
import { Line, Note, type PartProps, useExact } from './part';

const isWholeMinute = (instant: string) => instant.endsWith(':00.000Z');

/** The pieces of paid time, and their sum. */
export function PaidTime({ day }: PartProps) {
  const { t } = useTranslation(['explain', 'common']);
  const format = useFormat();
  const { span } = useExact(day);
  const { pay, policy, date } = day;
  if (pay.length === 0) return <Line text={t('paid.none')} />;
  const terms = PAID_FIGURES.filter((figure) => day[figure] > 0).map((figure) =>
    t(`paid.term.${figure}`, { minutes: format.duration(day[figure]) }),
  );
  const otherWorkday = pay.some(({ workday }) => workday !== date);
  return (
    <Section title={t('paid.title')}>
      {pay.map(({ start, end, minutes, rule, workday }) => (
        <Line
          key={start}
          text={`${span(start, end)} · ${t(`common:hours.${FIGURE_NAMES[PAY_RULES[rule]]}`)}`}
          value={format.duration(minutes)}
          tone={toneOf(PAY_RULES[rule], minutes)}
          notes={[workday !== date && t('paid.workday', { date: format.date(workday) })]}
        />
      ))}
      <Divider />
      <Line
        strong
        text={t('common:hours.worked')}
        value={format.duration(day.workedMin)}
        notes={[terms.length > 1 && terms.join(' + ')]}
      />
      {otherWorkday && policy.workdayStart && (
        <Note>{t('paid.fixedWorkdays', { time: format.clock(policy.workdayStart) })}</Note>
      )}
      {!pay.every(({ start, end }) => isWholeMinute(start) && isWholeMinute(end)) && <Note>{t('paid.seconds')}</Note>}
    </Section>
  );
}
