import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Banner } from '@/ui';

export function StaleBanner({ since }: { since: number | null }) {
  const { t } = useTranslation('team');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  if (since === null) return null;
  return <Banner kind="caution" icon="offline" message={t('stale', { time: format.dateTime(since, timeZone) })} />;
}
