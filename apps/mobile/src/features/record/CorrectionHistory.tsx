import type { ReactNode } from 'react';
import { type PunchChange, withdrawRequest } from '@/data/corrections';
import type { Correction } from '@/data/record';
import { useChangeLines } from '@/features/corrections/useChangeLines';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { useOutbox } from '@/sync';
import { Actions, Badge, Banner, Button, Face, Section, Stack, Text, type Tone, useAttempt } from '@/ui';
import type { QueuedRequest } from './unheard';
import type { ShownDay } from './useShownDay';

const TONES = {
  queued: 'caution',
  failed: 'error',
  pending: 'caution',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'muted',
  corrected: 'action',
  selfDeclared: 'action',
} satisfies Record<string, Tone>;

/** Who changed what, when and why, the latest first. */
export function CorrectionHistory({ day }: { day: ShownDay }) {
  const { t } = useTranslation('record');
  const corrections = day.record?.corrections ?? [];
  if (corrections.length + day.queued.length === 0) return null;
  const entries = [
    ...corrections.map((correction) => <Stored key={correction.id} day={day} correction={correction} />),
    ...day.queued.map((item) => <Queued key={item.id} day={day} item={item} />),
  ];
  return (
    <Section title={t('history')}>
      <Face rows role="list" aria-label={t('history')}>
        {entries.reverse()}
      </Face>
    </Section>
  );
}

interface EntryProps {
  day: ShownDay;
  state: keyof typeof TONES;
  change: PunchChange;
  reason: string;
  children: ReactNode;
}

function Entry({ day, state, change, reason, children }: EntryProps) {
  const { t } = useTranslation('record');
  return (
    <Stack role="listitem" gap={4} padding={16}>
      <Badge label={t(`correction.${state}`)} tone={TONES[state]} />
      <Text strong>{useChangeLines(day)(change).join('\n')}</Text>
      <Text selectable>{t('quoted', { text: reason })}</Text>
      {children}
    </Stack>
  );
}

const Aside = ({ children }: { children: string }) => (
  <Text variant="small" tone="muted">
    {children}
  </Text>
);

function Stored({ day, correction }: { day: ShownDay; correction: Correction }) {
  const { t } = useTranslation('record');
  const format = useFormat();
  const { status, requestedBy, decidedBy, decidedAt, comment, selfDeclared } = correction;
  const direct = requestedBy === decidedBy && status === 'approved';
  const by = (name: string | null, at: string) => ({ name, time: format.dateTime(Date.parse(at), day.timeZone) });
  return (
    <Entry
      day={day}
      state={direct ? (selfDeclared ? 'selfDeclared' : 'corrected') : status}
      change={correction}
      reason={correction.reason}
    >
      {!direct && <Aside>{t('by.pending', by(correction.requestedByName, correction.requestedAt))}</Aside>}
      {decidedAt && <Aside>{t(`by.${direct ? 'corrected' : status}`, by(correction.decidedByName, decidedAt))}</Aside>}
      {comment && <Text selectable>{t('quoted', { text: comment })}</Text>}
      {day.own && status === 'pending' && <Withdraw id={correction.id} />}
    </Entry>
  );
}

function Withdraw({ id }: { id: string }) {
  const { t } = useTranslation('record');
  const { run, busy, failure } = useAttempt();
  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Actions>
        <Button icon="undo" label={t('withdraw')} busy={busy} onPress={() => run(() => withdrawRequest(id))} />
      </Actions>
    </>
  );
}

function Queued({ day, item: { id, delivery, change, request } }: { day: ShownDay; item: QueuedRequest }) {
  const { t } = useTranslation(['record', 'common']);
  const { retry, discard } = useOutbox();
  const state = ({ pending: 'queued', synced: 'pending', failed: 'failed' } as const)[delivery.state];
  return (
    <Entry day={day} state={state} change={change} reason={request.reason}>
      {delivery.state === 'pending' && <Aside>{t('sendsLater')}</Aside>}
      {delivery.state === 'failed' && (
        <>
          <Text variant="small" tone="error">
            {errorMessage(delivery)}
          </Text>
          <Actions>
            <Button label={t('common:discard.confirm')} onPress={() => discard(id)} />
            <Button icon="sync" label={t('common:action.retry')} onPress={() => retry(id)} />
          </Actions>
        </>
      )}
    </Entry>
  );
}
