import { Redirect } from 'expo-router';
import type { Me } from '@/data/me';
import { setUpDevice } from '@/data/on-device';
import { signOut } from '@/data/session';
import { EntryFrame } from '@/features/auth/EntryFrame';
import { CompanyForm } from '@/features/workspaces/CompanyForm';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';
import { OnlyHereNotice } from './OnlyHereNotice';

export function DeviceSetup({ me }: { me: Me }) {
  const { t } = useTranslation('local');
  if (me.workspaces.length > 0) return <Redirect href="/" />;
  return (
    <EntryFrame title={t('title')}>
      <OnlyHereNotice />
      <CompanyForm
        asksPersonName
        nameLabel={t('employer')}
        submitLabel={t('start')}
        save={(company, personName) => setUpDevice(personName, company)}
      />
      <Button variant="quiet" label={t('leave')} onPress={signOut} />
    </EntryFrame>
  );
}
