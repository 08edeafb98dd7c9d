import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { createCompany } from '@/data/account';
import { type Me, useMe } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useSession } from '@/data/session';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { EntryFrame } from '@/features/auth/EntryFrame';
import { DeviceSetup } from '@/features/local/DeviceSetup';
import { DownloadRow } from '@/features/privacy/DownloadRow';
import { EvidenceRows } from '@/features/receipts/EvidenceRows';
import { WithMe } from '@/features/shell/WithMe';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, Divider, Face, Row, Text } from '@/ui';
import { CompanyForm } from './CompanyForm';
import { FormerWorkplaces } from './FormerWorkplaces';
import { WorkspaceList } from './WorkspaceList';

export function WorkspacesScreen() {
  const { account } = useSession();
  const onDevice = useIsOnDevice();
  if (!account) return <Redirect href="/sign-in" />;
  return <WithMe>{(me) => (onDevice ? <DeviceSetup me={me} /> : <Workspaces me={me} />)}</WithMe>;
}

function Workspaces({ me: { workspaces, formerWorkspaces = [], canCreateCompany, user, endedAudits } }: { me: Me }) {
  const { t } = useTranslation(['workspaces', 'common', 'auth', 'auditor']);
  const format = useFormat();
  const { refetch, isFetching } = useMe();
  const left = formerWorkspaces.filter(({ leftOn }) => leftOn);
  const isNew = workspaces.length + left.length + endedAudits.length === 0;
  const [creating, setCreating] = useState(canCreateCompany && isNew);
  const ended = endedAudits.map(({ companyId, companyName, lastDate }) => (
    <Banner
      key={companyId}
      icon="lock"
      message={t('auditor:ended.message', { companyName, date: format.date(lastDate, 'withYear') })}
    />
  ));
  // With a workspace, these are in Settings.
  const ownData = workspaces.length === 0 && (
    <>
      <EvidenceRows />
      <Face rows>
        <DownloadRow />
      </Face>
    </>
  );
  const signedInAs = (
    <>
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
        {!isNew ? (
          <Button variant="quiet" label={t('common:action.cancel')} onPress={() => setCreating(false)} />
        ) : (
          <Text variant="small" tone="muted" align="center">
            {t('none.invited')}
          </Text>
        )}
        {isNew && ownData}
        {signedInAs}
      </EntryFrame>
    );
  }

  function heading() {
    if (workspaces.length > 0) return { title: t('title'), subtitle: t('subtitle') };
    if (left.length > 0) return { title: t('left.title'), subtitle: t('left.message') };
    return ended.length > 0
      ? { title: t('auditor:ended.title') }
      : { title: t('none.title'), subtitle: t('none.message') };
  }

  return (
    <EntryFrame {...heading()}>
      {workspaces.length > 0 && <WorkspaceList workspaces={workspaces} />}
      {ended}
      <FormerWorkplaces left={left} />
      {ownData}
      {workspaces.length === 0 && <Button icon="sync" label={t('none.check')} busy={isFetching} onPress={refetch} />}
      {canCreateCompany && <Button icon="plus" label={t('create.title')} onPress={() => setCreating(true)} />}
      {signedInAs}
    </EntryFrame>
  );
}
