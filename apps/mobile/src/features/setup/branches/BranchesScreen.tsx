import { router } from 'expo-router';
import { useState } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Button, Face, ListRow, Row } from '@/ui';
import { SectionScreen } from '../SectionScreen';
import { WithCompany } from '../WithCompany';
import { BranchDialog } from './BranchDialog';
import { type Branch, sitesOf } from './fences';

export function BranchesScreen() {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const [adding, setAdding] = useState(false);

  const marksOf = ({ geofenceRadiusM }: Branch, sites: number) => (
    <Row wrap gap={4}>
      <Badge
        label={
          geofenceRadiusM ? t('branches.fenced', { radius: format.distance(geofenceRadiusM) }) : t('branches.unfenced')
        }
      />
      {sites > 0 && <Badge label={t('branches.sites', { count: sites })} />}
    </Row>
  );

  return (
    <SectionScreen
      section="branches"
      actions={<Button variant="primary" icon="plus" label={t('branches.add')} onPress={() => setAdding(true)} />}
    >
      <WithCompany>
        {(company) => (
          <>
            <Face rows>
              {company.branches.map((branch) => (
                <ListRow
                  key={branch.id}
                  icon={branch.geofenceRadiusM ? 'pin' : 'noPin'}
                  title={branch.name}
                  subtitle={branch.timeZone.replaceAll('_', ' ')}
                  onPress={() => router.push(`/workspace/branches/${branch.id}`)}
                >
                  {marksOf(branch, sitesOf(company, branch).length)}
                </ListRow>
              ))}
            </Face>
            {adding && <BranchDialog company={company} onClose={() => setAdding(false)} />}
          </>
        )}
      </WithCompany>
    </SectionScreen>
  );
}
