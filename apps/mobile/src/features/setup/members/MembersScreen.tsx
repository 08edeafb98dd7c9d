import { router } from 'expo-router';
import { useState } from 'react';
import { useCompany } from '@/data/company';
import { useMembers } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Button, QueryView, useIsWide } from '@/ui';
import { SectionScreen } from '../SectionScreen';
import { AddMemberDialog } from './AddMemberDialog';
import { InviteDialog } from './InviteDialog';
import { MemberDialog } from './MemberDialog';
import { MemberTable } from './MemberTable';

export function MembersScreen() {
  const { t } = useTranslation('setup');
  const wide = useIsWide();
  const companyQuery = useCompany();
  const membersQuery = useMembers();
  const [inviting, setInviting] = useState(false);
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = membersQuery.data?.find(({ membershipId }) => membershipId === openId);

  return (
    <SectionScreen
      section="members"
      scroll={false}
      actions={
        <>
          {wide && <Button icon="upload" label={t('members.import')} onPress={() => router.push('/import')} />}
          <Button variant="primary" icon="invite" label={t('invite.open')} onPress={() => setInviting(true)} />
        </>
      }
    >
      <QueryView query={companyQuery}>
        {(company) => (
          <>
            <QueryView query={membersQuery}>
              {(members) => (
                <MemberTable company={company} members={members} onOpen={setOpenId} onRefresh={membersQuery.refetch} />
              )}
            </QueryView>
            {inviting && (
              <InviteDialog
                company={company}
                onNoEmail={() => {
                  setInviting(false);
                  setAdding(true);
                }}
                onClose={() => setInviting(false)}
              />
            )}
            {adding && <AddMemberDialog company={company} onClose={() => setAdding(false)} />}
            {opened && <MemberDialog company={company} member={opened} onClose={() => setOpenId(undefined)} />}
          </>
        )}
      </QueryView>
    </SectionScreen>
  );
}
