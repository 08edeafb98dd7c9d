import type { AuditKind } from '@timekeeping/contract';
import { router } from 'expo-router';
import { useTrail } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { useMembers } from '@/data/members';
import { useTranslation } from '@/i18n';
import { EmptyState, Row, Select, Stack } from '@/ui';
import { DatesFilter, FILTER_SIZE, KindFilter, useTrailFilter } from './filters';
import { Trail } from './Trail';

const ADMINS_ONLY: AuditKind[] = ['rules', 'access', 'setup', 'privacy'];

export function TeamTrail() {
  const { t } = useTranslation('audit');
  const { companyRole } = useWorkspace();
  const filter = useTrailFilter();
  const needsPerson = filter.kind === 'punches' && !filter.personId;
  const trail = useTrail(filter, !needsPerson);
  const members = useMembers().data ?? [];
  // Someone outside a manager's scope, such as an admin, may have acted on their team.
  const actors = trail.data?.pages.flatMap(({ entries }) => entries.flatMap(({ actor }) => actor ?? [])) ?? [];

  const picker = (field: 'actorId' | 'personId', people: { personId: string; name: string }[]) => (
    <Stack style={FILTER_SIZE}>
      <Select
        hideLabel
        people
        label={t(`filter.${field}`)}
        noneLabel={t(`filter.any.${field}`)}
        placeholder={t('filter.someone')}
        options={[
          ...new Map(people.map(({ personId, name }) => [personId, { value: personId, label: name }])).values(),
        ]}
        value={filter[field]}
        onChange={(id: string | null) => router.setParams({ [field]: id ?? undefined })}
      />
    </Stack>
  );

  return (
    <>
      <Row wrap>
        <DatesFilter filter={filter} />
        <KindFilter
          filter={filter}
          without={companyRole === 'team_lead' || companyRole === 'dept_manager' ? ADMINS_ONLY : []}
        />
        {picker('actorId', [...members, ...actors])}
        {picker('personId', members)}
      </Row>
      {needsPerson ? (
        <EmptyState icon="user" title={t('needsPerson.title')} message={t('needsPerson.message')} />
      ) : (
        <Trail query={trail} filtered={Boolean(filter.from || filter.kind || filter.actorId || filter.personId)} />
      )}
    </>
  );
}
