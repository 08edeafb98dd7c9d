import { allowedPunches, type PunchType, stateOf, type WorkState } from '@timekeeping/rules';
import { memo, useCallback, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { useWorkspace } from '@/data/me';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { useLocationPermission } from '@/platform/location';
import { Banner, SwipeTrack, toast } from '@/ui';
import { PUNCH_LOOKS } from './punch-looks';
import type { ShiftNote } from './use-note';
import type { Standing } from './use-standing';

/** A track for each punch that is allowed now. */
export function Tracks({ standing: { clock, running, requestedOut }, note }: { standing: Standing; note: ShiftNote }) {
  const { t } = useTranslation('punch');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const [failure, setFailure] = useState<string>();
  // Tracks are the slowest part to build, so the new state is painted first and they follow.
  const state = useDeferredValue(stateOf(running?.stint ?? null));

  async function punch(type: PunchType) {
    setFailure(undefined);
    try {
      const stored = await clock.punch(type, type === 'in' ? { restart: requestedOut !== null, note: note.text } : {});
      if (!stored) return;
      if (stored.note) note.forget();
      toast.success(t(`done.${type}`, { time: format.time(stored.at, timeZone) }));
    } catch (error) {
      setFailure(errorMessage(error));
    }
  }
  const latestPunch = useRef(punch);
  useLayoutEffect(() => {
    latestPunch.current = punch;
  });
  const onSwipe = useCallback((type: PunchType) => latestPunch.current(type), []);

  return (
    <>
      {failure && <Banner kind="error" title={t('notSaved')} message={failure} />}
      <TracksOf state={state} onSwipe={onSwipe} />
    </>
  );
}

const TracksOf = memo(({ state, onSwipe }: { state: WorkState; onSwipe: (type: PunchType) => void }) => {
  const { t } = useTranslation(['punch', 'common']);
  const blocked = useLocationPermission().permission === 'denied' && state === 'off';
  return allowedPunches(state).map((type) => (
    <SwipeTrack
      key={type}
      {...PUNCH_LOOKS[type]}
      label={t(`common:punchType.${type}`)}
      disabled={blocked}
      hint={blocked ? t('location.needed') : undefined}
      onSwipe={() => onSwipe(type)}
    />
  ));
});
