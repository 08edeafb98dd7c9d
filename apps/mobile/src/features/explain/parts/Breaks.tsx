import { useFormat, useTranslation } from '@/i18n';
import { Divider, Section } from '@/ui';
import { Line, Note, type PartProps, useExact } from './part';

export function Breaks({ day }: PartProps) {
  const { t } = useTranslation('explain');
  const format = useFormat();
  const { span, length } = useExact(day);
  const breaks = day.stints.flatMap((stint) => stint.breaks);
  const { paidBreakUpToMin } = day.policy;
  if (day.stints.length === 0) return null;
  return (
    <Section title={t('breaks.title')}>
      {breaks.map(({ start, end, paid }) => (
        <Line
          key={start}
          text={`${span(start, end)} · ${t(end ? (paid ? 'breaks.paid' : 'breaks.unpaid') : 'breaks.open')}`}
          value={end ? length(start, end) : undefined}
          tone={paid ? 'muted' : undefined}
        />
      ))}
      {breaks.length === 0 ? (
        <Line text={t('breaks.none')} />
      ) : (
        <>
          <Divider />
          <Line
            strong
            text={t('breaks.total')}
            value={format.duration(day.breakMin)}
            notes={[paidBreakUpToMin > 0 && t('breaks.paidUpTo', { minutes: paidBreakUpToMin })]}
          />
        </>
      )}
      {day.shifts.some(({ breakMin }) => breakMin > 0) && <Note>{t('breaks.planned')}</Note>}
    </Section>
  );
}
