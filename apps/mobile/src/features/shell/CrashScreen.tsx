import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen, Text, UiProvider } from '@/ui';

/** Takes the place of one screen, so that Punch stays a tap away. */
export function ScreenCrash({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['errors', 'common']);
  // A browser fetches each screen when it is first opened, and React remembers a failed fetch until a reload.
  const notLoaded = error.name === 'AsyncRequireError';
  const cause = notLoaded ? 'notLoaded' : 'crash';
  const again = notLoaded ? () => reloadAppAsync() : retry;
  return (
    <Screen title={t(`${cause}.title`)} width="narrow" bare>
      <EmptyState
        icon={notLoaded ? 'offline' : 'warning'}
        tone={notLoaded ? undefined : 'error'}
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
        action={<Button variant="primary" icon="sync" label={t('common:action.retry')} onPress={again} />}
      />
      {!notLoaded && (
        <Text variant="small" tone="muted" align="center" mono selectable>
          {error.message}
        </Text>
      )}
    </Screen>
  );
}

export function CrashScreen(props: ErrorBoundaryProps) {
  return (
    <UiProvider>
      <ScreenCrash {...props} />
    </UiProvider>
  );
}
