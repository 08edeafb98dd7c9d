import type { AlertKind } from '@timekeeping/contract';
import type { Alert } from '@/data/alerts';
import { useTranslation } from '@/i18n';
import {
  Badge,
  type Column,
  DataTable,
  Icon,
  type IconName,
  Row,
  Section,
  Stack,
  Text,
  type Tone,
  useIsWide,
} from '@/ui';
import { type AlertLine, useAlertDays } from './useAlertDays';

const LOOKS: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  late: { icon: 'clock', tone: 'caution' },
  missing_punch: { icon: 'warning', tone: 'error' },
  no_show: { icon: 'close', tone: 'error' },
  correction_requested: { icon: 'edit', tone: 'action' },
  correction_decided: { icon: 'check', tone: 'action' },
  leave_requested: { icon: 'leave', tone: 'action' },
  leave_decided: { icon: 'leave', tone: 'action' },
  leave_cancelled: { icon: 'leave', tone: 'caution' },
  timesheet_disputed: { icon: 'flag', tone: 'error' },
  deletion_requested: { icon: 'shield', tone: 'action' },
  deletion_refused: { icon: 'shield', tone: 'caution' },
  password_reset: { icon: 'key', tone: 'caution' },
};
const REJECTED = { icon: 'close', tone: 'caution' } as const;

const idOf = ({ alert }: AlertLine) => alert.id;

/** An unread alert has a word and a heavier type, as well as a colour. */
function Headline({ line: { alert, sentence }, detail }: { line: AlertLine; detail?: string }) {
  const { t } = useTranslation('alerts');
  const { icon, tone } = alert.outcome === 'rejected' ? REJECTED : LOOKS[alert.kind];
  return (
    <Row gap={12}>
      <Icon name={icon} tone={alert.read ? 'muted' : tone} />
      <Stack gap={2} style={{ flexShrink: 1, flexGrow: detail ? 1 : 0 }}>
        <Text variant={detail ? 'body' : 'small'} strong={!alert.read}>
          {sentence}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {!alert.read && (
        <Stack style={{ flexShrink: 0 }}>
          <Badge tone="action" label={t('new')} />
        </Stack>
      )}
    </Row>
  );
}

export function AlertList({ alerts, onOpen }: { alerts: readonly Alert[]; onOpen: (alert: Alert) => void }) {
  const { t } = useTranslation(['alerts', 'common']);
  const days = useAlertDays(alerts);
  const wide = useIsWide();
  const table = {
    keyOf: idOf,
    onRowPress: ({ alert }: AlertLine) => onOpen(alert),
    renderRow: (line: AlertLine) => (
      <Headline line={line} detail={[line.record, line.place].filter(Boolean).join(' · ')} />
    ),
  };
  if (!wide) {
    return days.map(({ date, title, lines }) => (
      <Section key={date} title={title}>
        <DataTable {...table} label={title} rows={lines} columns={[]} />
      </Section>
    ));
  }

  const rows = days.flatMap(({ lines }) => lines);
  const dayTitles = new Map(days.map(({ title, lines }) => [lines[0], title]));
  const columns: Column<AlertLine>[] = [
    {
      title: t('column.day'),
      width: 96,
      render: (line) => (
        <Text variant="small" strong>
          {dayTitles.get(line)}
        </Text>
      ),
    },
    { title: t('column.alert'), flex: 2.2, render: (line) => <Headline line={line} /> },
    { title: t('column.record'), width: 96, render: ({ record }) => record },
    ...(rows.some(({ place }) => place)
      ? [
          {
            title: t('column.place'),
            optional: true,
            render: ({ place, alert }: AlertLine) => place ?? alert.branchName,
          },
        ]
      : []),
    { title: t('common:word.time'), width: 72, mono: true, align: 'right', optional: true, render: ({ time }) => time },
  ];
  return <DataTable {...table} fill label={t('title')} rows={rows} columns={columns} />;
}
