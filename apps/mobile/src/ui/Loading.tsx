import { ActivityIndicator } from 'react-native';
import { useTranslation } from '@/i18n';
import { Stack } from './layout';
import { useTheme } from './theme';

export function Loading() {
  const { t } = useTranslation();
  return (
    <Stack align="center" justify="center" padding={48}>
      <ActivityIndicator aria-label={t('query.loading')} size={28} color={useTheme().colors.muted} />
    </Stack>
  );
}
