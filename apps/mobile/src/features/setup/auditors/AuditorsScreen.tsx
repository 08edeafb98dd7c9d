import { useState } from 'react';
import { type Auditor, useAuditors } from '@/data/auditors';
import type { Company } from '@/data/company';
import { useFormat, useTranslation } from '@/i18n';
import { Avatar, Badge, Button, EmptyState, Face, ListRow, QueryView, Row, Text } from '@/ui';
import { nameOf } from '../parts';
import { SectionScreen } from '../SectionScreen';
import { WithCompany } from '../WithCompany';
import { AuditorDialog } from './AuditorDialog';

export function AuditorsScreen() {
  const { t } = useTranslation('auditor');
  const list = useAuditors();
  const [open, setOpen] = useState<{ auditor?: Auditor }>();
  return (
    <SectionScreen
      section="auditors"
      onRefresh={list.refetch}
      actions={<Button variant="primary" icon="invite" label={t('list.invite')} onPress={() => setOpen({})} />}
    >
      <QueryView query={list}>
        {({ auditors }) => (
          <WithCompany>
            {(company) => (
              <>
                <Face rows>
                  {auditors.length === 0 && (
                    <EmptyState icon="show" title={t('list.none')} message={t('list.noneAdvice')} />
                  )}
                  {auditors.map((auditor) => (
                    <AuditorRow key={auditor.id} {...{ company, auditor }} onPress={() => setOpen({ auditor })} />
                  ))}
                </Face>
                {open && <AuditorDialog company={company} {...open} onClose={() => setOpen(undefined)} />}
              </>
            )}
          </WithCompany>
        )}
      </QueryView>
    </SectionScreen>
  );
}

function AuditorRow({ company, auditor, onPress }: { company: Company; auditor: Auditor; onPress: () => void }) {
  const { t } = useTranslation('auditor');
  const { name, email, status, branchId, lastDate, seesCoordinates, seesPayrollDetails } = auditor;
  const date = useFormat().date(lastDate, 'withYear');
  const scope = branchId ? nameOf(company.branches, branchId) : t('wholeCompany');
  const ended = status === 'ended';
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={email ?? undefined}
      tone={ended ? 'muted' : undefined}
      onPress={onPress}
    >
      <Text variant="small">{t(ended ? 'list.endedOn' : 'list.until', { scope, date })}</Text>
      <Row wrap gap={4}>
        {status !== 'active' && <Badge tone={ended ? undefined : 'caution'} label={t(`list.${status}`)} />}
        {!ended && seesCoordinates && <Badge icon="pin" label={t('coordinates')} />}
        {!ended && seesPayrollDetails && <Badge icon="file" label={t('payrollDetails')} />}
      </Row>
    </ListRow>
  );
}
