import { useState } from 'react';
import type { Company } from '@/data/company';
import { useWorkJobs, type WorkJob } from '@/data/work-jobs';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Face, ListRow, QueryView, Section, Text } from '@/ui';
import { SectionScreen } from '../setup/SectionScreen';
import { WithCompany } from '../setup/WithCompany';
import { JobDialog } from './JobDialog';

function JobList({ jobs, company }: { jobs: WorkJob[]; company: Company }) {
  const { t } = useTranslation('jobs');
  const [open, setOpen] = useState<{ job?: WorkJob }>();
  const names = new Map<string | null, string>(
    [...company.branches, ...company.sites].map(({ id, name }) => [id, name]),
  );
  const rowOf = (job: WorkJob) => (
    <ListRow
      key={job.id}
      title={job.name}
      subtitle={[names.get(job.branchId), names.get(job.siteId)].filter(Boolean).join(' › ') || t('setup.everywhere')}
      trailing={
        <Text variant="small" mono tone="muted" numberOfLines={1} style={{ maxWidth: '35%' }}>
          {job.code}
        </Text>
      }
      onPress={() => setOpen({ job })}
    />
  );
  const archived = jobs.filter((job) => job.archived);

  return (
    <>
      {jobs.length === 0 ? (
        <EmptyState
          icon="job"
          title={t('setup.emptyTitle')}
          message={t('setup.emptyMessage')}
          action={<Button variant="primary" icon="plus" label={t('setup.add')} onPress={() => setOpen({})} />}
        />
      ) : (
        <Face rows>
          <ListRow icon="plus" tone="action" title={t('setup.add')} onPress={() => setOpen({})} />
          {jobs.filter((job) => !job.archived).map(rowOf)}
        </Face>
      )}
      {archived.length > 0 && (
        <Section title={t('setup.archived')} description={t('setup.archivedHint')}>
          <Face rows>{archived.map(rowOf)}</Face>
        </Section>
      )}
      {open && <JobDialog {...open} company={company} onClose={() => setOpen(undefined)} />}
    </>
  );
}

export function JobsScreen() {
  const list = useWorkJobs();
  return (
    <SectionScreen section="jobs">
      <WithCompany>
        {(company) => <QueryView query={list}>{({ jobs }) => <JobList jobs={jobs} company={company} />}</QueryView>}
      </WithCompany>
    </SectionScreen>
  );
}
