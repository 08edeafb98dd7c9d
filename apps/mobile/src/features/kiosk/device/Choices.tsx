import { PUNCH_TYPES, type PunchType } from '@timekeeping/rules';
import { useRef, useState } from 'react';
import type { Worker } from '@/data/kiosk/pairing';
import type { Kiosk } from '@/data/kiosk/use-kiosk';
import { PUNCH_LOOKS } from '@/features/punch/punch-looks';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, Icon, Lamp, Row, radius, Stack, Text, Touchable } from '@/ui';
import { PaletteContext, palettes } from '@/ui/theme';
import { useTimeout } from './useTimeout';

const CHOOSE_MS = 10_000;

interface ChoicesProps {
  kiosk: Kiosk;
  worker: Worker;
  onPunch(type: PunchType, restart: boolean): Promise<void>;
  onLeave(): void;
}

export function Choices({ kiosk, worker, onPunch, onLeave }: ChoicesProps) {
  const { t } = useTranslation(['kiosk', 'common']);
  const format = useFormat();
  // As it was when they arrived, so that no button changes under a finger.
  const [{ state, lastPunchAt, allowed, mayHaveForgotten }] = useState(() => kiosk.standingOf(worker));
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
        {state !== 'off' && lastPunchAt !== null && (
          <Text tone="muted">{t('lastPunch', { when: format.dateTime(lastPunchAt, kiosk.timeZone) })}</Text>
        )}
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
        <PunchKey key={type} type={type} onPress={() => punch(type)} />
      ))}
      <Row wrap justify="center">
        <Button variant="quiet" label={t('common:action.cancel')} onPress={onLeave} />
        {kiosk.offline && !showAll && <Button variant="quiet" label={t('another')} onPress={() => setShowAll(true)} />}
      </Row>
    </>
  );
}

/** Lit like the thumb of a swipe track, in both themes. */
function PunchKey({ type, onPress }: { type: PunchType; onPress(): void }) {
  const { t } = useTranslation();
  const { icon, tone } = PUNCH_LOOKS[type];
  const colors = palettes.panel;
  return (
    <Touchable
      fill={colors[tone]}
      onPress={onPress}
      style={{ minHeight: 88, padding: 16, justifyContent: 'center', borderRadius: radius.panel }}
    >
      <PaletteContext value={colors}>
        <Row gap={12} justify="center">
          <Icon name={icon} size={28} tone="onTone" />
          <Text variant="title" style={{ color: colors.onTone }}>
            {t(`punchType.${type}`)}
          </Text>
        </Row>
      </PaletteContext>
    </Touchable>
  );
}
