import { LANGUAGES, type Language } from '@timekeeping/contract';
import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { Button, OptionsDialog, Select } from '@/ui';
import { chooseLanguage } from './language';

const OPTIONS = Object.entries(LANGUAGES).map(([code, label]) => ({ value: code as Language, label }));

function useLanguage() {
  const { t, i18n } = useTranslation('settings');
  return { label: t('language'), language: i18n.language as Language };
}

export function LanguageSelect() {
  const { label, language } = useLanguage();
  return <Select label={label} options={OPTIONS} value={language} onChange={chooseLanguage} />;
}

/** For the screens from which Settings cannot be reached. */
export function LanguageButton() {
  const { label, language } = useLanguage();
  const [open, setOpen] = useState(false);

  function pick(picked: Language) {
    setOpen(false);
    chooseLanguage(picked);
  }

  return (
    <>
      <Button
        variant="quiet"
        icon="language"
        label={LANGUAGES[language]}
        aria-label={`${label}: ${LANGUAGES[language]}`}
        style={{ alignSelf: 'center', paddingHorizontal: 4 }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionsDialog
          title={label}
          options={OPTIONS}
          chosen={[language]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
