import { PAY_RULES } from '@timekeeping/rules';
import type { DayRecord } from '@/data/record';
import { useFormat, useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { Line, type PartProps, useExact } from './part';

type Piece = DayRecord['pay'][number];

/** Pieces that follow each other under one rule, as one. `crossed` says that the threshold was passed at its start. */
function runsOf(pay: readonly Piece[]) {
  const runs: (Piece & { crossed: boolean })[] = [];
  for (const piece of pay) {
    const last = runs.at(-1);
    const sameWorkday = last?.workday === piece.workday;
    if (last && sameWorkday && last.rule === piece.rule) last.minutes += piece.minutes;
    else runs.push({ ...piece, crossed: sameWorkday });
  }
  return runs;
}

/** Why each minute that is not regular is paid as it is. */
export function PayRules({ day }: PartProps) {
  const { t } = useTranslation(['explain', 'common']);
  const format = useFormat();
  const { time } = useExact(day);
  if (day.pay.length === 0) return null;
  const raised = runsOf(day.pay).flatMap(({ rule, ...run }) => (rule === 'regular' ? [] : { ...run, rule }));
  const weekStart = t(`common:weekday.${day.policy.weekStart}`);
  return (
    <Section title={t('rules.title')}>
      {raised.length === 0 && <Line text={t('rules.allRegular', { minutes: format.duration(day.regularMin) })} />}
      {raised.map(({ rule, start, minutes, afterMin, crossed, elsewhere }) => (
        <Line
          key={start}
          strong
          tone="overtime"
          text={t(rule === 'seventh_day' ? 'rules.seventh' : crossed ? 'rules.crossed' : 'rules.already', {
            minutes: format.duration(minutes),
            kind: t(`rules.kind.${PAY_RULES[rule]}`),
            after: format.duration(afterMin ?? 0),
            time: time(start),
          })}
          notes={[
            t(`rules.why.${rule}`, { after: format.duration(afterMin ?? 0), weekStart }),
            elsewhere && t('rules.elsewhere'),
          ]}
        />
      ))}
    </Section>
  );
}
