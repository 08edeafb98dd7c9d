import { foldForSearch, holdsWordsOf } from '@timekeeping/contract';
import { useState } from 'react';
import type { Company } from '@/data/company';
import { useWorkJobs, type WorkJob } from '@/data/work-jobs';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Face, ListRow, QueryView, SearchField, Section, Text } from '@/ui';
import { SectionScreen } from '../setup/SectionScreen';
import { WithCompany } from '../setup/WithCompany';
import { JobDialog } from './JobDialog';

const SEARCHED_ABOVE = 8;

function JobList({ jobs, company, onOpen }: { jobs: WorkJob[]; company: Company; onOpen: (job: WorkJob) => void }) {
  const { t } = useTranslation(['jobs', 'common']);
  const [search, setSearch] = useState('');
  const names = new Map<string | null, string>(
    [...company.branches, ...company.sites].map(({ id, name }) => [id, name]),
  );
  const rowOf = (job: WorkJob) => (
    <ListRow
      key={job.id}
      icon="job"
      title={job.name}
      subtitle={[names.get(job.branchId), names.get(job.siteId)].filter(Boolean).join(' › ') || t('setup.everywhere')}
      trailing={
        <Text variant="small" mono tone="muted" numberOfLines={1} style={{ maxWidth: '35%' }}>
          {job.code}
        </Text>
      }
      onPress={() => onOpen(job)}
    />
  );
  const matches = holdsWordsOf(search);
  const found = jobs.filter(({ name, code }) => matches(foldForSearch(`${name} ${code ?? ''}`)));
  const [offered, archived] = [found.filter((job) => !job.archived), found.filter((job) => job.archived)];
  return (
    <>
      {jobs.length > SEARCHED_ABOVE && (
        <SearchField label={t('common:action.search')} value={search} onChange={setSearch} />
      )}
      {found.length === 0 && (
        <Face rows>
          {jobs.length > 0 ? (
            <EmptyState icon="search" title={t('setup.noMatch')} />
          ) : (
            <EmptyState icon="job" title={t('setup.emptyTitle')} message={t('setup.emptyMessage')} />
          )}
        </Face>
      )}
      {offered.length > 0 && <Face rows>{offered.map(rowOf)}</Face>}
      {archived.length > 0 && (
        <Section title={t('setup.archived')} description={t('setup.archivedHint')}>
          <Face rows>{archived.map(rowOf)}</Face>
        </Section>
      )}
    </>
  );
}

export function JobsScreen() {
  const { t } = useTranslation('jobs');
  const list = useWorkJobs();
  const [open, setOpen] = useState<{ job?: WorkJob }>();
  return (
    <SectionScreen
      section="jobs"
      actions={<Button variant="primary" icon="plus" label={t('setup.add')} onPress={() => setOpen({})} />}
    >
      <WithCompany>
        {(company) => (
          <>
            <QueryView query={list}>
              {({ jobs }) => <JobList jobs={jobs} company={company} onOpen={(job) => setOpen({ job })} />}
            </QueryView>
            {open && <JobDialog {...open} company={company} onClose={() => setOpen(undefined)} />}
          </>
        )}
      </WithCompany>
    </SectionScreen>
  );
}
