import { useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { Line, type PartProps, useExact } from './part';

export function Lateness({ day }: PartProps) {
  const { t } = useTranslation('explain');
  const { time, length } = useExact(day);
  if (day.lateness.length === 0) return null;
  return (
    <Section title={t('late.title')}>
      {day.lateness.map(({ shiftStart, due, arrival }) => (
        <Line
          key={shiftStart}
          text={
            arrival
              ? t('late.here', { time: time(arrival), by: length(shiftStart, arrival), start: time(shiftStart) })
              : t('late.elsewhere', { start: time(shiftStart) })
          }
          notes={[t('late.grace', { due: time(due) })]}
        />
      ))}
    </Section>
  );
}
