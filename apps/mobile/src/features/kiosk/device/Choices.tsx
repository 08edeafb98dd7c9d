import { PUNCH_TYPES, type PunchType } from '@timekeeping/rules';
import { useRef, useState } from 'react';
import type { Worker } from '@/data/kiosk/pairing';
import type { Kiosk } from '@/data/kiosk/use-kiosk';
import { useTranslation } from '@/i18n';
import { Banner, Button, Icon, type IconName, Lamp, Row, radius, Stack, Text, Touchable, useTheme } from '@/ui';
import { useTimeout } from './useTimeout';

const CHOOSE_MS = 10_000;
const LOOKS = {
  in: { icon: 'clockIn', tone: 'success' },
  break_start: { icon: 'break', tone: 'caution' },
  break_end: { icon: 'clockIn', tone: 'success' },
  out: { icon: 'clockOut', tone: 'action' },
} as const satisfies Record<PunchType, { icon: IconName; tone: string }>;

interface ChoicesProps {
  kiosk: Kiosk;
  worker: Worker;
  onPunch(type: PunchType, restart: boolean): Promise<void>;
  onLeave(): void;
}

export function Choices({ kiosk, worker, onPunch, onLeave }: ChoicesProps) {
  const { t } = useTranslation(['kiosk', 'common']);
  const { colors } = useTheme();
  // As it was when they arrived, so that no button changes under a finger.
  const [{ state, allowed, mayHaveForgotten }] = useState(() => kiosk.standingOf(worker));
  const [showAll, setShowAll] = useState(false);
  const [failures, setFailures] = useState(0);
  const saving = useRef(false);
  useTimeout(CHOOSE_MS, `${showAll} ${failures}`, onLeave);

  function punch(type: PunchType, restart = false) {
    if (saving.current) return;
    saving.current = true;
    onPunch(type, restart).catch(() => {
      saving.current = false;
      setFailures(failures + 1);
    });
  }

  return (
    <>
      <Stack align="center" gap={8} style={{ marginBottom: 12 }}>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {worker.name}
        </Text>
        <Lamp state={state} variant="heading" size={18} />
      </Stack>
      {failures > 0 && <Banner kind="error" message={t('notSaved')} />}
      {mayHaveForgotten && (
        <Banner
          kind="caution"
          message={t('forgot.message')}
          action={{ label: t('forgot.restart'), onPress: () => punch('in', true) }}
        />
      )}
      {(showAll ? PUNCH_TYPES : allowed).map((type) => (
        <Touchable
          key={type}
          fill={colors[LOOKS[type].tone]}
          onPress={() => punch(type)}
          style={{ minHeight: 88, padding: 16, justifyContent: 'center', borderRadius: radius.panel }}
        >
          <Row gap={12} justify="center">
            <Icon name={LOOKS[type].icon} size={28} tone="onTone" />
            <Text variant="title" style={{ color: colors.onTone }}>
              {t(`common:punchType.${type}`)}
            </Text>
          </Row>
        </Touchable>
      ))}
      <Row wrap justify="center">
        <Button variant="quiet" label={t('common:action.cancel')} onPress={onLeave} />
        {kiosk.offline && !showAll && <Button variant="quiet" label={t('another')} onPress={() => setShowAll(true)} />}
      </Row>
    </>
  );
}
