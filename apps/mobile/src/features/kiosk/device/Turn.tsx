import type { Instant, PunchType } from '@timekeeping/rules';
import { useState } from 'react';
import type { Worker } from '@/data/kiosk/pairing';
import type { Kiosk } from '@/data/kiosk/use-kiosk';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Icon, Stack, Text, Timer } from '@/ui';
import { Choices } from './Choices';
import { Identify } from './Identify';
import { useTimeout } from './useTimeout';

const CONFIRM_MS = 3000;

interface Punched {
  name: string;
  type: PunchType;
  at: Instant;
}

/** One person's turn: who they are, what they punch, and the confirmation. */
export function Turn({ kiosk, people }: { kiosk: Kiosk; people: Worker[] }) {
  const [membershipId, setMembershipId] = useState<string>();
  const [punched, setPunched] = useState<Punched>();
  const worker = people.find((one) => one.membershipId === membershipId);
  const leave = () => setMembershipId(undefined);

  async function punch(by: Worker, type: PunchType, restart: boolean) {
    setPunched({ name: by.name, type, at: await kiosk.punch(by, type, restart) });
    leave();
  }

  return (
    <Stack style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}>
      {punched ? (
        <Confirmation {...punched} timeZone={kiosk.timeZone} onDone={() => setPunched(undefined)} />
      ) : worker ? (
        <Choices kiosk={kiosk} worker={worker} onPunch={(...chosen) => punch(worker, ...chosen)} onLeave={leave} />
      ) : (
        <Identify people={people} onKnown={(known) => setMembershipId(known.membershipId)} />
      )}
    </Stack>
  );
}

function Confirmation({ name, type, at, timeZone, onDone }: Punched & { timeZone: string; onDone: () => void }) {
  const { t } = useTranslation('kiosk');
  const format = useFormat();
  useTimeout(CONFIRM_MS, at, onDone);
  return (
    <Stack gap={32}>
      <Stack align="center" role="alert" aria-live="assertive">
        <Icon name="success" size={96} tone="success" />
        <Text variant="title" align="center">
          {name}
        </Text>
        <Text variant="heading" tone="success" align="center">
          {t(`done.${type}`)}
        </Text>
        <Timer tone="success">{format.time(at, timeZone)}</Timer>
      </Stack>
      <Button label={t('nextPerson')} onPress={onDone} />
    </Stack>
  );
}
