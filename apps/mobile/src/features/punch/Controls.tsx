import { HOUR, MAX_STINT_MS } from '@timekeeping/rules';
import { useState } from 'react';
import { chooseWorkspace, useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Button, Face, Row, Stack, Text } from '@/ui';
import { ForgotDialog } from './ForgotDialog';
import { Tracks } from './Tracks';
import type { ShiftNote } from './use-note';
import type { Standing } from './use-standing';

/** "Still working" holds for this long. The same person may yet forget tonight. */
const ASK_AGAIN_AFTER_MS = 4 * HOUR;

/** What goes under the thumb: the tracks, or the question that has to be answered first. */
export function Controls({ standing, note }: { standing: Standing; note: ShiftNote }) {
  const { t } = useTranslation('punch');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const [confirmedAt, setConfirmedAt] = useState(0);
  const [forgot, setForgot] = useState(false);
  const { running, elsewhere, now } = standing;

  if (elsewhere) {
    const label = t('elsewhere.switch', { branch: elsewhere.branchName });
    return (
      <Button variant="primary" icon="switch" label={label} onPress={() => chooseWorkspace(elsewhere.membershipId)} />
    );
  }

  const unconfirmed = running !== null && now - confirmedAt > ASK_AGAIN_AFTER_MS;
  const tooLong = running !== null && now - running.stint.start > MAX_STINT_MS;
  // Just after a shift's end nearly everyone is about to clock out, so only past the deadline do the tracks give way.
  const mustAnswer = tooLong || (unconfirmed && now >= running.deadline);
  const mayAnswer = unconfirmed && now >= (running.shiftEnd ?? running.deadline);

  return (
    <Stack gap={8}>
      {mustAnswer ? (
        <Face>
          <Stack gap={4}>
            <Text variant="heading" role="heading" aria-level={2}>
              {t('forgot.question')}
            </Text>
            <Text variant="small" tone="muted">
              {t(tooLong ? 'forgot.tooLong' : 'forgot.since', { when: format.dateTime(running.stint.start, timeZone) })}
            </Text>
          </Stack>
          <Actions>
            {!tooLong && <Button label={t('forgot.stillWorking')} onPress={() => setConfirmedAt(Date.now())} />}
            <Button variant="primary" label={t('forgot.forgot')} onPress={() => setForgot(true)} />
          </Actions>
        </Face>
      ) : (
        <>
          {mayAnswer && (
            <Row justify="space-between" style={{ paddingTop: 4 }}>
              <Text strong>{t('forgot.question')}</Text>
              <Button label={t('forgot.forgot')} onPress={() => setForgot(true)} />
            </Row>
          )}
          <Tracks standing={standing} note={note} />
        </>
      )}
      {forgot && running && <ForgotDialog running={running} onClose={() => setForgot(false)} />}
    </Stack>
  );
}
