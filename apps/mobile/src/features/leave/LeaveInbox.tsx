import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useWaitingLeave, type WaitingLeave } from '@/data/leave';
import { useTranslation } from '@/i18n';
import { Avatar, Columns, Face, Row, Stack, Tabs, Text } from '@/ui';
import { Cost } from './Cost';
import { Decide } from './Decide';
import { useLeaveWords } from './useLeaveWords';

function Request({ request }: { request: WaitingLeave }) {
  const { t } = useTranslation('leave');
  const words = useLeaveWords();
  const { name, typeName, note, alsoAway } = request;
  return (
    <Stack padding={16} role="group" aria-label={name}>
      <Columns minWidth={240} gap={16}>
        <Row gap={12} align="flex-start">
          <Avatar name={name} />
          <Stack grow gap={2}>
            <Text strong>{name}</Text>
            <Text>{words.when(request)}</Text>
            <Text variant="small" tone="muted">
              {typeName}
            </Text>
            {note && <Text variant="small">{t('quoted', { text: note })}</Text>}
          </Stack>
        </Row>
        <Cost cost={request} />
        <Stack gap={2}>
          <Text strong tone={alsoAway.length > 0 ? 'caution' : undefined}>
            {t(alsoAway.length > 0 ? 'inbox.alsoAway' : 'inbox.nobodyAway')}
          </Text>
          {alsoAway.map((other) => (
            <Text key={other.name + other.from + other.part} variant="small" tone="muted">
              {t(other.pending ? 'inbox.asked' : 'inbox.away', { name: other.name, when: words.when(other) })}
            </Text>
          ))}
        </Stack>
        <Stack>
          <Decide request={request} name={name} />
        </Stack>
      </Columns>
    </Stack>
  );
}

/** Gives the inbox a tab for leave while any is waiting. `children` are the rest of the inbox. */
export function LeaveInbox({ recordCount, children }: { recordCount: number | undefined; children: ReactNode }) {
  const { t } = useTranslation('leave');
  const { show } = useLocalSearchParams<{ show?: string }>();
  const requests = useWaitingLeave().data?.requests ?? [];
  const chosen = show ?? (recordCount === 0 ? 'leave' : 'records');
  const tab = requests.length > 0 && chosen === 'leave' ? 'leave' : 'records';
  const options = [
    { value: 'records', label: t('inbox.records'), count: recordCount },
    { value: 'leave', label: t('title'), count: requests.length },
  ];
  return (
    <>
      {requests.length > 0 && (
        <Tabs options={options} value={tab} onChange={(next) => router.setParams({ show: next })} />
      )}
      {tab === 'records' ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Face rows>
            {requests.map((request) => (
              <Request key={request.id} request={request} />
            ))}
          </Face>
        </ScrollView>
      )}
    </>
  );
}
