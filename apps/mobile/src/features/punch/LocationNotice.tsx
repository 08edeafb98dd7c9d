import { useTranslation } from '@/i18n';
import { useLocationPermission } from '@/platform/location';
import { Banner } from '@/ui';

/** Says what the location is for before the system asks, and what to do where there is none. */
export function LocationNotice({ running }: { running: boolean }) {
  const { t } = useTranslation('punch');
  const { permission, request, openSettings } = useLocationPermission();
  if (permission === 'granted' || permission === 'checking') return null;

  const words = { title: t(`location.${permission}.title`), message: t(`location.${permission}.message`) };
  if (permission === 'insecure') return <Banner kind="caution" icon="noPin" {...words} />;
  if (permission === 'undetermined') {
    return <Banner icon="pin" {...words} action={{ label: t('location.allow'), onPress: request }} />;
  }
  const why = running ? t('location.denied.running') : words.message;
  return (
    <Banner
      kind="caution"
      icon="noPin"
      title={words.title}
      message={openSettings ? why : `${why} ${t('location.denied.browser')}`}
      action={
        openSettings
          ? { label: t('location.openSettings'), onPress: openSettings }
          : { label: t('location.checkAgain'), onPress: request }
      }
    />
  );
}
