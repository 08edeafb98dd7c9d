import { router } from 'expo-router';
import { useActiveWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen } from '@/ui';

const ICONS = { notFound: 'search', notForRole: 'lock', needsServer: 'server' } as const;

export function DeadEnd({ reason }: { reason: keyof typeof ICONS }) {
  const { t } = useTranslation('nav');
  const home = t(useActiveWorkspace()?.auditor ? 'goToOverview' : 'goToPunch');
  return (
    <Screen title={t(`${reason}.title`)} width="medium">
      <EmptyState
        icon={ICONS[reason]}
        title={t(`${reason}.message`)}
        message={t(`${reason}.advice`)}
        action={<Button variant="primary" label={home} onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
