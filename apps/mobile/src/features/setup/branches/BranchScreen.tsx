import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type Company, removeBranch, useCompany } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Divider, EmptyState, Face, ListRow, MapView, QueryView, Screen, Section } from '@/ui';
import { DeleteButton } from '../DeleteButton';
import { BranchDialog } from './BranchDialog';
import { type Branch, fencesOf, type Site, sitesOf } from './fences';
import { SiteDialog } from './SiteDialog';

const LIST = '/workspace/branches';

export function BranchScreen() {
  const { t } = useTranslation('setup');
  const { id } = useLocalSearchParams<{ id: string }>();
  const companyQuery = useCompany();
  const branch = companyQuery.data?.branches.find((one) => one.id === id);
  const [dialog, setDialog] = useState<'edit' | 'fence'>();
  return (
    <Screen
      title={branch?.name ?? t('section.branches.title')}
      subtitle={branch?.timeZone.replaceAll('_', ' ')}
      back={LIST}
      actions={branch && <Button icon="edit" label={t('branches.edit')} onPress={() => setDialog('edit')} />}
    >
      <QueryView query={companyQuery}>
        {(company) =>
          branch ? (
            <>
              <Places company={company} branch={branch} onFence={() => setDialog('fence')} />
              <Divider />
              <DeleteButton
                kind="branch"
                name={branch.name}
                remove={() => removeBranch({ companyId: company.id, id })}
                onDeleted={() => router.replace(LIST)}
              />
              {dialog && (
                <BranchDialog
                  company={company}
                  branch={branch}
                  fencing={dialog === 'fence'}
                  onClose={() => setDialog(undefined)}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon="noPin"
              title={t('branches.missing')}
              action={<Button label={t('branches.showAll')} onPress={() => router.replace(LIST)} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Places({ company, branch, onFence }: { company: Company; branch: Branch; onFence: () => void }) {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { tiles } = useWorkspace();
  const [open, setOpen] = useState<{ site?: Site }>();
  const fences = fencesOf(company, branch);
  return (
    <>
      <Face>
        {fences.length > 0 ? (
          <MapView tiles={tiles} fences={fences} height={300} />
        ) : (
          <EmptyState
            icon="noPin"
            title={t('branches.noFence.title')}
            message={t('branches.noFence.message')}
            action={<Button variant="primary" label={t('branches.noFence.set')} onPress={onFence} />}
          />
        )}
      </Face>
      <Section title={t('sites.title')} description={t('sites.description')}>
        <Face rows>
          {sitesOf(company, branch).map((site) => (
            <ListRow
              key={site.id}
              icon="pin"
              title={site.name}
              subtitle={t('sites.radius', { radius: format.distance(site.radiusM) })}
              onPress={() => setOpen({ site })}
            />
          ))}
          <ListRow icon="plus" tone="action" title={t('sites.add')} onPress={() => setOpen({})} />
        </Face>
      </Section>
      {open && <SiteDialog branch={branch} site={open.site} onClose={() => setOpen(undefined)} />}
    </>
  );
}
