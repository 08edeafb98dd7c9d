import { BADGE_PREFIX, MAX_PIN_LENGTH } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { checkPin, holderOfBadge } from '@/data/kiosk/keys';
import type { Worker } from '@/data/kiosk/pairing';
import { useTranslation } from '@/i18n';
import { BadgeCamera } from '@/platform/BadgeCamera';
import { keyValue } from '@/platform/key-value';
import { Button, Face, Row, radius, Stack, Text, useAnnouncement, useTheme } from '@/ui';
import { fontFactor, useTextScale } from '@/ui/text-scale';
import { typeScale } from '@/ui/theme';
import { Keypad } from './Keypad';
import { useTimeout } from './useTimeout';

const IDLE_MS = 20_000;

interface Entry {
  /** Set once it has been entered, from when `typed` is the PIN. */
  number?: string;
  typed: string;
  means?: 'camera' | 'letters';
  problem?: string;
}
const START: Entry = { typed: '' };

export function Identify({ people, onKnown }: { people: Worker[]; onKnown(worker: Worker): void }) {
  const { t } = useTranslation(['kiosk', 'common']);
  const { colors } = useTheme();
  const factor = fontFactor(useTextScale());
  const [entry, setEntry] = useState(START);
  const { number, typed, means, problem } = entry;
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  useAnnouncement(problem);
  useTimeout(IDLE_MS, entry, () => setEntry(START));
  // A USB scanner types into whatever has the focus, so the field takes it back after each press.
  // biome-ignore lint/correctness/useExhaustiveDependencies: each press changes the entry
  useEffect(() => field.current?.focus(), [entry]);

  const type = (change: (before: string) => string) =>
    setEntry((before) => ({ ...before, typed: change(before.typed), problem: undefined }));
  const admit = (worker: Worker | undefined, problem: string) =>
    worker ? onKnown(worker) : setEntry({ ...START, problem });
  const showBadge = (badge: string) => admit(holderOfBadge(people, badge), t('unknownBadge'));

  function enter(text: string) {
    const badgeAt = text.toUpperCase().indexOf(BADGE_PREFIX);
    if (badgeAt >= 0) return showBadge(text.slice(badgeAt));
    if (!text.trim()) return setEntry({ ...entry });
    if (!number) return setEntry({ number: text.trim(), typed: '' });
    const { worker, lockedMs } = checkPin(people, { number, pin: text }, keyValue, Date.now());
    admit(worker, lockedMs > 0 ? t('locked', { count: Math.ceil(lockedMs / MINUTE) }) : t('wrongPin'));
  }

  const cancel = <Button variant="quiet" label={t('common:action.cancel')} onPress={() => setEntry(START)} />;
  const prompt = t(means === 'camera' ? 'showBadge' : number ? 'pin' : 'number');
  const heading = (
    <Text variant="title" align="center" role="heading" aria-level={2}>
      {prompt}
    </Text>
  );
  if (means === 'camera') {
    return (
      <>
        {heading}
        <Face padding={0} style={{ aspectRatio: 1, overflow: 'hidden' }}>
          <BadgeCamera onRead={showBadge} onFailure={() => setEntry({ ...START, problem: t('noCamera') })} />
        </Face>
        {cancel}
      </>
    );
  }

  // A browser would offer to save a password field, and then fill in one person's PIN for the next.
  const mask = Platform.OS === 'web' ? ({ WebkitTextSecurity: 'disc' } as object) : null;
  const hasLetters = people.some(({ employeeNumber }) => /\D/.test(employeeNumber ?? ''));
  return (
    <>
      {heading}
      <TextInput
        key={means}
        ref={field}
        aria-label={prompt}
        value={typed}
        onChangeText={(text) => type(() => text)}
        onSubmitEditing={({ nativeEvent }) => enter(nativeEvent.text)}
        submitBehavior="submit"
        blurOnSubmit={false}
        inputMode={means === 'letters' ? 'text' : 'none'}
        secureTextEntry={Boolean(number) && !mask}
        autoComplete="off"
        autoCorrect={false}
        style={[
          typeScale.figure,
          { borderWidth: 2, borderRadius: radius.face, borderColor: colors.action, backgroundColor: colors.face },
          { fontSize: typeScale.figure.fontSize * factor, lineHeight: typeScale.figure.lineHeight * factor },
          { minHeight: 56, textAlign: 'center', letterSpacing: 4, color: colors.text, outlineWidth: 0 },
          number ? mask : null,
        ]}
      />
      <Stack gap={0} justify="center" style={{ minHeight: 44 }}>
        <Text role="alert" aria-live="assertive" strong tone="error" align="center">
          {problem}
        </Text>
        {!problem && (
          <Text tone="muted" align="center">
            {number ? t('pinHint', { number }) : t('numberHint')}
          </Text>
        )}
      </Stack>
      <Keypad
        onDigit={(digit) => type((before) => (number && before.length >= MAX_PIN_LENGTH ? before : before + digit))}
        onErase={() => type((before) => before.slice(0, -1))}
        onEnter={() => enter(typed)}
      />
      <Row wrap justify="center">
        {number ? (
          cancel
        ) : (
          <Button icon="qr" label={t('scan')} onPress={() => setEntry({ ...START, means: 'camera' })} />
        )}
        {!number && hasLetters && <Button label={t('letters')} onPress={() => setEntry({ typed, means: 'letters' })} />}
      </Row>
    </>
  );
}
