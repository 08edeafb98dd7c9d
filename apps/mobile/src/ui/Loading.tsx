import { useTranslation } from '@/i18n';
import { Stack } from './layout';
import { Spinner } from './Spinner';

export function Loading() {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('query.loading')} align="center" justify="center" padding={48}>
      <Spinner size={28} tone="muted" />
    </Stack>
  );
}
