import { useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { WarningLines } from '../../warnings/WarningLines';
import { Note, type PartProps } from './part';

export function Warnings({ day }: PartProps) {
  const { t } = useTranslation('warnings');
  if (day.warnings.length === 0) return null;
  return (
    <Section title={t('title')}>
      <WarningLines warnings={day.warningDetails} />
      <Note>{t('note')}</Note>
    </Section>
  );
}
