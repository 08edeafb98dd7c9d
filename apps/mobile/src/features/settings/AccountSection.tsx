import { useState } from 'react';
import { useMe } from '@/data/me';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { useTranslation } from '@/i18n';
import { Avatar, Face, ListRow, Section } from '@/ui';
import { PasswordDialog } from './PasswordDialog';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'auth']);
  const user = useMe().data?.user;
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Section title={t('account')}>
      <Face rows>
        {user && (
          <ListRow leading={<Avatar name={user.displayName} />} title={user.displayName} subtitle={user.email} />
        )}
        <ListRow icon="key" title={t('password.title')} onPress={() => setChangingPassword(true)} />
        <ListRow icon="signOut" title={t('auth:signOut.title')} onPress={askToSignOut} />
      </Face>
      {changingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </Section>
  );
}
