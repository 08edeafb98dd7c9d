import { MINUTE } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Banner } from '@/ui';
import { ReceiptAlarm } from '../receipts/ReceiptAlarm';
import { SetupPointer } from '../setup/SetupPointer';
import { Refusals } from '../sync/Refusals';
import { ComingWarnings } from '../warnings/ComingWarnings';
import { LocationNotice } from './LocationNotice';
import type { Standing } from './use-standing';

/** Half of what gets a punch flagged, and far more than an answer takes to arrive. */
const WRONG_CLOCK_MS = 5 * MINUTE;

/** Whatever needs the worker's attention. Usually there is nothing. */
export function Notices({ standing }: { standing: Standing }) {
  const { clock, running, requestedOut, lastPunch } = standing;
  const { t } = useTranslation(['punch', 'sync', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const offBy = Math.abs(clock.clockOffsetMs);
  const held = lastPunch?.held && {
    what: t(`common:punchType.${lastPunch.type}`),
    when: format.dateTime(lastPunch.at, timeZone),
  };
  return (
    <>
      <Refusals />
      <ReceiptAlarm />
      {held && (
        <Banner
          kind="caution"
          title={t('sync:held.title')}
          message={t('sync:held.message', { item: t('sync:named', held) })}
        />
      )}
      {offBy > WRONG_CLOCK_MS && (
        <Banner
          kind="caution"
          icon="clock"
          title={t('wrongClock.title')}
          message={t(clock.clockOffsetMs > 0 ? 'wrongClock.ahead' : 'wrongClock.behind', {
            offset: format.length(Math.round(offBy / MINUTE)),
          })}
        />
      )}
      <ComingWarnings standing={standing} />
      <LocationNotice running={running !== null} />
      {requestedOut?.refused === false && (
        <Banner message={t('forgot.requested', { when: format.dateTime(requestedOut.at, timeZone) })} />
      )}
      <SetupPointer />
    </>
  );
}
