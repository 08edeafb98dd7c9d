import { CLOCKS, useClockChoice, useTranslation } from '@/i18n';
import { Section, Select } from '@/ui';
import { LanguageSelect } from './LanguageChoice';
import { chooseClock } from './language';

export function LanguageSection() {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('languageAndTime')}>
      <LanguageSelect />
      <Select
        label={t('clock.label')}
        options={CLOCKS.map((value) => ({ value, label: t(`clock.${value}`) }))}
        value={useClockChoice()}
        onChange={chooseClock}
      />
    </Section>
  );
}
