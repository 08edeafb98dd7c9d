import type { PunchType } from '@timekeeping/rules';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { useLocationPermission } from '@/platform/location';
import { type CrewMember, canPunch, type useCrew } from '@/sync';
import { Banner, confirm, SwipeTrack } from '@/ui';
import { PUNCH_LOOKS } from '../punch/punch-looks';
import { useNameList } from './useNameList';
import { isOverdue } from './useRoster';

interface CrewTrackProps {
  type: PunchType;
  chosen: readonly CrewMember[];
  punch: ReturnType<typeof useCrew>['punch'];
}

/** One swipe for everyone chosen whom the punch fits, and its receipt. */
export function CrewTrack({ type, chosen, punch }: CrewTrackProps) {
  const { t } = useTranslation(['crew', 'punch', 'common']);
  const format = useFormat();
  const listOf = useNameList();
  const { timeZone } = useWorkspace();
  const blocked = useLocationPermission().permission === 'denied' && type === 'in';
  const [receipt, setReceipt] = useState<Parameters<typeof Banner>[0]>();
  const fitting = chosen.filter((member) => canPunch(member, type));

  /** Without the question, a forgotten clock-out would be paid up to this moment. */
  async function areStillWorking(): Promise<boolean> {
    const overdue = fitting.filter((member) => isOverdue(member, Date.now()));
    if (overdue.length === 0) return true;
    const message = t('stillWorking.message', { names: listOf(overdue.map(({ name }) => name)) });
    return confirm({ title: t('stillWorking.title'), message, confirmLabel: t('stillWorking.confirm') });
  }

  async function swipe() {
    if (!(await areStillWorking())) return;
    try {
      const stored = await punch(type, chosen);
      const [first] = stored;
      if (!first) return;
      const taken = new Set(stored.map(({ membershipId }) => membershipId));
      const leftOut = chosen
        .filter(({ membershipId }) => !taken.has(membershipId))
        .map(({ name, state }) => t('withState', { name, state: t(`common:state.${state}`) }));
      const what = t(`common:punchType.${type}`);
      const done = t('done', { what, time: format.time(first.at, timeZone), count: stored.length });
      setReceipt(
        leftOut.length > 0
          ? { kind: 'caution', title: done, message: t('leftOut', { names: listOf(leftOut) }) }
          : { kind: 'success', message: done },
      );
    } catch (error) {
      setReceipt({ kind: 'error', title: t('punch:notSaved'), message: errorMessage(error) });
    }
  }

  function hint(): string {
    if (blocked) return t('punch:location.needed');
    if (fitting.length === 0) return t(chosen.length === 0 ? 'hint.nobody' : 'hint.noneFit');
    const count = fitting.length;
    return count === chosen.length ? t('hint.all', { count }) : t('hint.some', { count, chosen: chosen.length });
  }

  return (
    <>
      {receipt && <Banner {...receipt} />}
      <SwipeTrack
        {...PUNCH_LOOKS[type]}
        label={t(`track.${type}`)}
        hint={hint()}
        disabled={blocked || fitting.length === 0}
        onSwipe={swipe}
      />
    </>
  );
}
