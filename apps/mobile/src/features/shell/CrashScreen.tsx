import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen, Text, UiProvider } from '@/ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['errors', 'common']);
  return (
    <UiProvider>
      <Screen title={t('crash.title')} width="narrow" bare>
        <EmptyState
          icon="warning"
          tone="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={<Button variant="primary" icon="sync" label={t('common:action.retry')} onPress={retry} />}
        />
        <Text variant="small" tone="muted" align="center" mono selectable>
          {error.message}
        </Text>
      </Screen>
    </UiProvider>
  );
}
