import { useState } from 'react';
import { type LeaveYear, useLeaveYear } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import {
  Actions,
  Banner,
  Button,
  EmptyState,
  Face,
  Figure,
  ProgressBar,
  QueryView,
  Readout,
  Row,
  Stack,
  Text,
} from '@/ui';
import { AllowanceDialog } from './AllowanceDialog';
import { LeaveDialog } from './LeaveDialog';
import { RequestRow } from './RequestRow';
import { useLeaveWords } from './useLeaveWords';

function BalanceReadout({ leave: { name, balance, can } }: { leave: LeaveYear }) {
  const { t } = useTranslation('leave');
  const format = useFormat();
  const words = useLeaveWords();
  const { year, allowanceDays, approvedDays, pendingDays, leftDays } = balance;
  const over = leftDays !== null && leftDays < 0;
  const allowance =
    allowanceDays === null ? t('balance.none', { year }) : t('balance.of', { year, days: words.days(allowanceDays) });
  return (
    <Readout>
      <Stack gap={2}>
        <Text variant="heading" role="heading" aria-level={2}>
          {can.request ? t('balance.title') : name}
        </Text>
        <Text variant="small" tone="muted">
          {allowance}
        </Text>
      </Stack>
      <Row wrap gap={32} style={{ rowGap: 12 }}>
        {leftDays !== null && (
          <Figure label={t('balance.leftDays')} value={format.number(leftDays)} tone={over ? 'error' : undefined} />
        )}
        <Figure label={t('balance.approvedDays')} value={format.number(approvedDays)} />
        <Figure
          label={t('balance.pendingDays')}
          value={format.number(pendingDays)}
          tone={pendingDays > 0 ? 'caution' : 'muted'}
        />
      </Row>
      {allowanceDays ? (
        <ProgressBar
          value={Math.min(1, approvedDays / allowanceDays)}
          label={t('balance.used')}
          tone={over ? 'error' : 'action'}
        />
      ) : null}
    </Readout>
  );
}

/** Any member's year of leave. Its parent does the scrolling. */
export function LeaveView({ membershipId, year }: { membershipId: string; year: number }) {
  const { t } = useTranslation('leave');
  const { companyRole } = useWorkspace();
  const query = useLeaveYear(membershipId, year);
  const [open, setOpen] = useState<'leave' | 'allowance'>();
  const close = () => setOpen(undefined);
  return (
    <QueryView query={query}>
      {(leave) => (
        <Stack gap={16}>
          {query.failureCount > 0 && <Banner kind="caution" icon="offline" message={t('stale')} />}
          <BalanceReadout leave={leave} />
          <Actions>
            {companyRole === 'admin' && (
              <Button icon="edit" label={t('allowance.open')} onPress={() => setOpen('allowance')} />
            )}
            {(leave.can.request || leave.can.manage) && (
              <Button
                variant="primary"
                icon="plus"
                label={t(leave.can.manage ? 'form.give' : 'form.request')}
                onPress={() => setOpen('leave')}
              />
            )}
          </Actions>
          <Face rows>
            {leave.requests.length === 0 && (
              <EmptyState icon="leave" title={t('empty.title', { year })} message={t('empty.message')} />
            )}
            {leave.requests.map((request) => (
              <RequestRow key={request.id} request={request} leave={leave} />
            ))}
          </Face>
          {open === 'leave' && <LeaveDialog membershipId={membershipId} leave={leave} onClose={close} />}
          {open === 'allowance' && <AllowanceDialog membershipId={membershipId} leave={leave} onClose={close} />}
        </Stack>
      )}
    </QueryView>
  );
}
