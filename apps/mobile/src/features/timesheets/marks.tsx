import type { Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Row, Text } from '@/ui';
import { signedMinutes } from '../explain/figures';
import { isDisputed } from './standing';

type MarkProps = { sheet: Timesheet };

const Unsigned = ({ children }: { children: string }) => (
  <Text variant="small" tone="muted">
    {children}
  </Text>
);

export function AnswerMark({ sheet }: MarkProps) {
  const { t } = useTranslation('timesheets');
  const { answer } = sheet;
  if (!answer) return <Unsigned>{t('answer.none')}</Unsigned>;
  if (answer.status === 'disputed') {
    const label = t(answer.outdated ? 'answer.disputedEarlier' : 'answer.disputed');
    return <Badge icon="flag" tone={isDisputed(sheet) ? 'error' : 'muted'} label={label} />;
  }
  if (answer.outdated) return <Badge tone="caution" label={t('answer.outdated')} />;
  return <Badge icon="check" tone="success" label={t('answer.confirmed')} />;
}

export function ApprovalMark({ sheet: { approval } }: MarkProps) {
  const { t } = useTranslation('timesheets');
  if (!approval) return <Unsigned>{t('approval.none')}</Unsigned>;
  if (approval.outdated) return <Badge tone="caution" label={t('approval.outdated')} />;
  return <Badge icon="check" tone="success" label={t('approval.approved')} />;
}

/** What an approver should know of. Only the first keeps a period open. */
export function PointMarks({ sheet: { unresolved, silentDevices, lateUploads, adjustments, leaveMin } }: MarkProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  if (silentDevices.length + unresolved.length + lateUploads.length + adjustments.length + leaveMin === 0) return null;
  const adjusted = signedMinutes(adjustments.reduce((sum, { workedMin }) => sum + workedMin, 0));
  return (
    <Row wrap gap={4}>
      {unresolved.length > 0 && (
        <Badge icon="warning" tone="error" label={t('mark.unresolved', { count: unresolved.length })} />
      )}
      {silentDevices.length > 0 && <Badge icon="offline" tone="caution" label={t('mark.silent')} />}
      {adjustments.length > 0 && <Badge tone="action" label={t('mark.adjusted', { minutes: adjusted })} />}
      {leaveMin > 0 && <Badge icon="leave" label={t('mark.leave', { minutes: format.duration(leaveMin) })} />}
      {lateUploads.length > 0 && <Badge label={t('mark.late', { count: lateUploads.length })} />}
    </Row>
  );
}
