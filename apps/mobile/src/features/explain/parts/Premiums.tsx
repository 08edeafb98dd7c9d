import { PREMIUMS, type PremiumKind } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { Line, Note, type PartProps, useExact } from './part';

export function Premiums({ day }: PartProps) {
  const { t } = useTranslation(['warnings', 'common']);
  const format = useFormat();
  const { span } = useExact(day);
  const { nightStart, nightEnd } = day.policy;
  const kinds = (Object.keys(PREMIUMS) as PremiumKind[]).filter((kind) => day[PREMIUMS[kind]] > 0);
  if (kinds.length === 0) return null;
  const night = nightStart && t('premiums.night', { from: format.clock(nightStart), to: format.clock(nightEnd) });
  return (
    <Section title={t('premiums.title')}>
      {kinds.map((kind) => (
        <Line
          key={kind}
          text={t(`common:hours.${kind}`)}
          value={format.duration(day[PREMIUMS[kind]])}
          notes={[
            ...(day.premiums ?? [])
              .filter((piece) => piece.kind === kind)
              .map(({ start, end, minutes }) => `${span(start, end)} · ${format.duration(minutes)}`),
            kind === 'night' && night,
          ]}
        />
      ))}
      <Note>{t('premiums.note')}</Note>
    </Section>
  );
}
