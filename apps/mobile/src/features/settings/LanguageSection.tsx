import { LANGUAGES, type Language, useTranslation } from '@/i18n';
import { Section, Select } from '@/ui';
import { chooseLanguage } from './language';

export function LanguageSection() {
  const { t, i18n } = useTranslation('settings');
  return (
    <Section title={t('language')}>
      <Select
        hideLabel
        label={t('language')}
        options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
        value={i18n.language as Language}
        onChange={chooseLanguage}
      />
    </Section>
  );
}
