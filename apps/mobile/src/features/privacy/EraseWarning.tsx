import { useTranslation } from '@/i18n';
import { Banner } from '@/ui';

export function EraseWarning({ retentionYears }: { retentionYears: number }) {
  const { t } = useTranslation('privacy');
  const message = `${t('erase.goes')}\n\n${t('erase.stays', { count: retentionYears })}`;
  return <Banner kind="caution" title={t('erase.warning')} message={message} />;
}
