import { Redirect, router } from 'expo-router';
import { usePairing } from '@/data/kiosk/pairing';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';

/** On Sign-in, where a device with no account starts. A paired one goes straight to its keypad. */
export function KioskOffer() {
  const { t } = useTranslation('kiosk');
  if (usePairing()?.revoked === false) return <Redirect href="/kiosk" />;
  return <Button variant="quiet" label={t('pair.offer')} onPress={() => router.push('/kiosk')} />;
}
