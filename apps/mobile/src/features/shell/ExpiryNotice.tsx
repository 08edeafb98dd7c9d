import { router, useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Banner, Stack } from '@/ui';

/** Asks above every screen for a new sign-in, and lets punching go on meanwhile. */
export function ExpiryNotice({ children }: { children: ReactNode }) {
  const { t } = useTranslation('auth');
  const { expired } = useSession();
  const insets = useSafeAreaInsets();
  const next = useUnstableGlobalHref();
  const signInAgain = () => router.push({ pathname: '/sign-in', params: { next } });
  return (
    <>
      {expired && (
        <Stack role="complementary" padding={8} style={{ marginTop: insets.top }}>
          <Banner
            kind="caution"
            message={t('expired.message')}
            action={{ label: t('expired.action'), onPress: signInAgain }}
          />
        </Stack>
      )}
      <SafeAreaInsetsContext value={expired ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
