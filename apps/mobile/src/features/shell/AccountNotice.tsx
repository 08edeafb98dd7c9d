import { router, usePathname, useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '@/data/me';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Banner, Stack } from '@/ui';

/** Asks above every screen for a new sign-in, or for a second step that is required, and lets punching go on meanwhile. */
export function AccountNotice({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['auth', 'security', 'auditor']);
  const { expired } = useSession();
  const insets = useSafeAreaInsets();
  const next = useUnstableGlobalHref();
  const { heldBack, companyName, auditor } = useWorkspace();
  const onSecurity = usePathname() === '/security';
  const signInAgain = {
    message: t('expired.message'),
    action: { label: t('expired.action'), onPress: () => router.push({ pathname: '/sign-in', params: { next } }) },
  };
  const enrol = {
    message: t(auditor ? 'auditor:heldBack' : 'security:heldBack.message', { companyName }),
    action: { label: t('security:twoStep.setUp'), onPress: () => router.push('/security') },
  };
  const notice = expired ? signInAgain : heldBack && !onSecurity && enrol;
  return (
    <>
      {notice && (
        <Stack role="complementary" padding={8} style={{ marginTop: insets.top }}>
          <Banner kind="caution" {...notice} />
        </Stack>
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
