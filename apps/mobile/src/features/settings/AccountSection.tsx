import { router } from 'expo-router';
import { useState } from 'react';
import { useMe } from '@/data/me';
import { useSecurity } from '@/data/security';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { useTranslation } from '@/i18n';
import { Avatar, Face, ListRow, Section } from '@/ui';
import { PasswordDialog } from './PasswordDialog';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'auth', 'security']);
  const user = useMe().data?.user;
  const hasPassword = useSecurity().data?.hasPassword ?? true;
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Section title={t('account')}>
      <Face rows>
        {user && (
          <ListRow leading={<Avatar name={user.displayName} />} title={user.displayName} subtitle={user.email} />
        )}
        {hasPassword && <ListRow icon="key" title={t('password.title')} onPress={() => setChangingPassword(true)} />}
        <ListRow
          icon="shield"
          title={t('security:title')}
          subtitle={t('security:summary')}
          onPress={() => router.push('/security')}
        />
        <ListRow icon="signOut" title={t('auth:signOut.title')} onPress={askToSignOut} />
      </Face>
      {changingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </Section>
  );
}
