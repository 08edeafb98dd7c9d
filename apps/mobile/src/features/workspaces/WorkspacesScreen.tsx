import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { createCompany } from '@/data/account';
import { chooseWorkspace, type Me, useActiveWorkspace, useMe } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useSession } from '@/data/session';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { EntryFrame } from '@/features/auth/EntryFrame';
import { DeviceSetup } from '@/features/local/DeviceSetup';
import { DownloadRow } from '@/features/privacy/DownloadRow';
import { EvidenceRows } from '@/features/receipts/EvidenceRows';
import { useWantedPage } from '@/features/shell/detour';
import { WithMe } from '@/features/shell/WithMe';
import { useFormat, useTranslation } from '@/i18n';
import { Avatar, Badge, Banner, Button, Divider, Face, ListRow, Row, Text } from '@/ui';
import { CompanyForm } from './CompanyForm';

export function WorkspacesScreen() {
  const { account } = useSession();
  const onDevice = useIsOnDevice();
  if (!account) return <Redirect href="/sign-in" />;
  return <WithMe>{(me) => (onDevice ? <DeviceSetup me={me} /> : <Workspaces me={me} />)}</WithMe>;
}

function Workspaces({ me: { workspaces, canCreateCompany, user, endedAudits } }: { me: Me }) {
  const { t } = useTranslation(['workspaces', 'common', 'auth', 'auditor']);
  const format = useFormat();
  const wanted = useWantedPage();
  const active = useActiveWorkspace();
  const { refetch, isFetching } = useMe();
  const [creating, setCreating] = useState(canCreateCompany && workspaces.length + endedAudits.length === 0);
  const ended = endedAudits.map(({ companyId, companyName, lastDate }) => (
    <Banner
      key={companyId}
      icon="lock"
      message={t('auditor:ended.message', { companyName, date: format.date(lastDate, 'withYear') })}
    />
  ));
  const create = canCreateCompany && <Button icon="plus" label={t('create.title')} onPress={() => setCreating(true)} />;

  const signedInAs = (
    <>
      {workspaces.length === 0 && (
        <Face rows>
          <DownloadRow />
        </Face>
      )}
      {workspaces.length === 0 && <EvidenceRows />}
      <Divider />
      <Row>
        <Text grow variant="small" tone="muted">
          {t('auth:signedInAs', { email: user.email })}
        </Text>
        <Button variant="quiet" label={t('auth:signOut.title')} onPress={askToSignOut} />
      </Row>
    </>
  );

  if (creating) {
    return (
      <EntryFrame title={t('create.title')} subtitle={t('create.subtitle')}>
        <CompanyForm
          nameLabel={t('create.name')}
          submitLabel={t('create.title')}
          save={(company) => createCompany(company).then(() => router.replace('/workspace'))}
        />
        {workspaces.length + ended.length > 0 ? (
          <Button variant="quiet" label={t('common:action.cancel')} onPress={() => setCreating(false)} />
        ) : (
          <Text variant="small" tone="muted" align="center">
            {t('none.invited')}
          </Text>
        )}
        {signedInAs}
      </EntryFrame>
    );
  }

  if (workspaces.length === 0) {
    const heading =
      ended.length > 0 ? { title: t('auditor:ended.title') } : { title: t('none.title'), subtitle: t('none.message') };
    return (
      <EntryFrame {...heading}>
        {ended}
        <Button icon="sync" label={t('none.check')} busy={isFetching} onPress={refetch} />
        {create}
        {signedInAs}
      </EntryFrame>
    );
  }

  return (
    <EntryFrame title={t('title')} subtitle={t('subtitle')}>
      <Face rows>
        {workspaces.map(({ membershipId, companyName, branchName, role, auditor }) => (
          <ListRow
            key={membershipId}
            leading={<Avatar name={companyName} />}
            title={auditor?.wholeCompany ? companyName : t('name', { companyName, branchName })}
            subtitle={t(`common:role.${role}`)}
            active={membershipId === active?.membershipId}
            trailing={membershipId === active?.membershipId && <Badge tone="action" label={t('active')} />}
            onPress={() => {
              chooseWorkspace(membershipId);
              router.replace(wanted);
            }}
          />
        ))}
      </Face>
      {ended}
      {create}
      {signedInAs}
    </EntryFrame>
  );
}
