import type { ReactNode } from 'react';
import type { ErpEntry } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Button, DataTable, Row, Stack, Text } from '@/ui';
import { useAnswerWords } from './useAnswerWords';

const TONES = { pending: 'muted', retrying: 'caution', sent: 'success', error: 'error', superseded: 'muted' } as const;

const hasFailed = ({ state }: ErpEntry) => state === 'error' || state === 'retrying';

interface LogTableProps {
  entries: readonly ErpEntry[];
  onReplay: (id: string) => void;
  empty: ReactNode;
}

export function LogTable({ entries, onReplay, empty }: LogTableProps) {
  const { t } = useTranslation(['erp', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const answerWords = useAnswerWords();
  const when = (instant: string) => format.dateTime(Date.parse(instant), timeZone);

  function recordOf({ punchType, voided, date }: ErpEntry) {
    const what = punchType ? t(`common:punchType.${punchType}`) : t('log.day');
    return `${voided ? t('log.voided', { punch: what }) : what} · ${format.date(date, 'short')}`;
  }

  function reasonOf(entry: ErpEntry) {
    if (entry.state === 'superseded') return t('answer.superseded');
    if (!hasFailed(entry)) return null;
    return answerWords(entry) + (entry.retryAt ? ` ${t('answer.retryAt', { time: when(entry.retryAt) })}` : '');
  }

  const outcome = (entry: ErpEntry) => (
    <Stack gap={2} align="flex-start" style={{ paddingVertical: 4 }}>
      <Badge tone={TONES[entry.state]} label={t(`state.${entry.state}`)} />
      {reasonOf(entry) && (
        <Text variant="small" tone="muted">
          {reasonOf(entry)}
        </Text>
      )}
    </Stack>
  );

  const replay = (entry: ErpEntry) =>
    hasFailed(entry) && (
      <Button
        variant="quiet"
        label={t('log.replay')}
        aria-label={t('log.replayOf', { record: recordOf(entry), name: entry.name })}
        onPress={() => onReplay(entry.id)}
      />
    );

  return (
    <DataTable
      label={t('log.title')}
      rows={entries}
      keyOf={({ id }) => id}
      empty={empty}
      columns={[
        { title: t('log.record'), render: recordOf, flex: 1.3 },
        { title: t('log.member'), render: ({ name }) => name },
        { title: t('log.queued'), render: ({ queuedAt }) => when(queuedAt), width: 120, optional: true },
        { title: t('log.outcome'), render: outcome, flex: 1.6 },
        { title: t('log.action'), render: replay, width: 84, align: 'right' },
      ]}
      renderRow={(entry) => (
        <Row grow>
          <Stack grow gap={2}>
            <Text strong>{recordOf(entry)}</Text>
            <Text variant="small" tone="muted">{`${entry.name} · ${when(entry.queuedAt)}`}</Text>
            {outcome(entry)}
          </Stack>
          {replay(entry)}
        </Row>
      )}
    />
  );
}
