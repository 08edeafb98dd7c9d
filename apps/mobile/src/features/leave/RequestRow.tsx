import { addDays, laterOf } from '@timekeeping/rules';
import type { LeaveRequest, LeaveYear } from '@/data/leave';
import { useTranslation } from '@/i18n';
import { Badge, Row, Stack, Text, type Tone } from '@/ui';
import { Decide } from './Decide';
import { Cancel, Withdraw } from './TakeBack';
import { useLeaveWords } from './useLeaveWords';

const TONES: Record<LeaveRequest['status'], Tone> = {
  pending: 'caution',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'muted',
  cancelled: 'muted',
};

export function RequestRow({ request, leave: { name, today, can } }: { request: LeaveRequest; leave: LeaveYear }) {
  const { t } = useTranslation('leave');
  const words = useLeaveWords();
  const { status, from, to, note, comment, decidedByName: by } = request;
  const pending = status === 'pending';
  const earliest = can.manage ? from : laterOf(from, addDays(today, 1));
  const facts = [
    request.typeName,
    (pending || status === 'approved') && words.days(request.days),
    by && (status === 'approved' || status === 'rejected') && t(`by.${status}`, { name: by }),
  ];
  return (
    <Stack gap={8} padding={16}>
      <Stack gap={2}>
        <Row wrap justify="space-between">
          <Text strong>{words.when(request)}</Text>
          <Badge tone={TONES[status]} label={t(`status.${status}`)} />
        </Row>
        <Text variant="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {note && <Text variant="small">{t('quoted', { text: note })}</Text>}
      {comment && <Text variant="small">{t('answered', { name: by, text: comment })}</Text>}
      {pending && can.decide && <Decide request={request} name={name} />}
      {pending && can.request && <Withdraw request={request} />}
      {status === 'approved' && (can.manage || can.request) && earliest <= to && (
        <Cancel request={request} earliest={earliest} />
      )}
    </Stack>
  );
}
