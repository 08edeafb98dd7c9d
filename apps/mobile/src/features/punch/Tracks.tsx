import type { PunchType } from '@timekeeping/rules';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { useLocationPermission } from '@/platform/location';
import { Banner, SwipeTrack, toast } from '@/ui';
import type { ShiftNote } from './use-note';
import type { Standing } from './use-standing';

const LOOKS = {
  in: { tone: 'success', icon: 'clockIn' },
  break_start: { tone: 'caution', icon: 'break' },
  break_end: { tone: 'success', icon: 'clockIn' },
  out: { tone: 'action', icon: 'clockOut' },
} as const;

/** A track for each punch that is allowed now. */
export function Tracks({ standing: { clock, requestedOut }, note }: { standing: Standing; note: ShiftNote }) {
  const { t } = useTranslation(['punch', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const denied = useLocationPermission().permission === 'denied';
  const [failure, setFailure] = useState<string>();
  const restart = requestedOut !== null;
  const allowed: PunchType[] = restart ? ['in'] : clock.allowed;

  async function punch(type: PunchType) {
    setFailure(undefined);
    try {
      const stored = await clock.punch(type, type === 'in' ? { restart, note: note.text } : {});
      if (!stored) return;
      if (stored.note) note.forget();
      toast.success(t(`done.${type}`, { time: format.time(stored.at, timeZone) }));
    } catch (error) {
      setFailure(errorMessage(error));
    }
  }

  return (
    <>
      {failure && <Banner kind="error" title={t('notSaved')} message={failure} />}
      {allowed.map((type) => {
        const blocked = denied && type === 'in';
        return (
          <SwipeTrack
            key={type}
            {...LOOKS[type]}
            label={t(`common:punchType.${type}`)}
            disabled={blocked}
            hint={blocked ? t('location.needed') : undefined}
            onSwipe={() => punch(type)}
          />
        );
      })}
    </>
  );
}
