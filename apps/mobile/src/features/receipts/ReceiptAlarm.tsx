import { router } from 'expo-router';
import { useReceiptReport } from '@/data/receipts';
import { useTranslation } from '@/i18n';
import { alarmsIn } from '@/receipts/report';
import { Banner } from '@/ui';
import { useProblemWords } from './useProblemWords';

/** Shows nothing while the server's punches agree with the receipts. */
export function ReceiptAlarm() {
  const { t } = useTranslation('receipts');
  const wordsOf = useProblemWords();
  const alarms = alarmsIn(useReceiptReport());
  const [latest] = alarms;
  if (!latest) return null;
  return (
    <Banner
      kind="error"
      title={t('alarm.title', { count: alarms.length })}
      message={t('alarm.message', wordsOf(latest))}
      action={{ label: t('alarm.open'), onPress: () => router.push('/receipts') }}
    />
  );
}
