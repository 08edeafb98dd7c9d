import { useQuery } from '@tanstack/react-query';
import { HOUR } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWorkspace } from '@/data/me';
import { reportLanguage, useChannels } from '@/data/notifications';
import { useSession } from '@/data/session';
import { useFormat } from '@/i18n';
import { push } from '@/platform/push';
import { reminders } from '@/platform/reminders';
import { registerDevice } from './register-device';
import { ShiftReminders } from './ShiftReminders';
import { useDeviceSwitch } from './switches';

const PAGE_OF_THE_APP = /^\/(\w|$)/;

/** Tells the server how to reach the user. As a query, it is tried again, and repeated since addresses change. */
function KeepInTouch({ canPush, webPushKey }: { canPush: boolean; webPushKey: string | null }) {
  const [wantsPush] = useDeviceSwitch('push');
  useQuery({
    queryKey: ['in touch'],
    async queryFn() {
      if (canPush && wantsPush && (await push.isAllowed({ ask: false }))) await registerDevice(webPushKey);
      return null;
    },
    staleTime: HOUR,
    // A new session starts with no device.
    refetchOnMount: 'always',
  });
  return null;
}

/** E-mails, push and the calendar feed are in the language of the device that was last used. */
function ReportLanguage() {
  const { locale } = useFormat();
  useQuery({
    queryKey: ['reported language', locale],
    queryFn: () => reportLanguage(locale),
    staleTime: HOUR,
    gcTime: 0,
  });
  return null;
}

/** Works behind the signed-in screens, and draws nothing. */
export function Notifier() {
  const { expired } = useSession();
  const { auditor } = useWorkspace();
  const offer = useChannels().data;
  const [wantsReminders] = useDeviceSwitch('reminders');
  useEffect(() => push.onOpened((path) => PAGE_OF_THE_APP.test(path) && router.navigate(path)), []);
  return (
    <>
      {!expired && <ReportLanguage />}
      {!expired && offer && offer.channels.length > 0 && (
        <KeepInTouch
          canPush={push.isAvailable && offer.channels.includes(push.channel)}
          webPushKey={offer.webPushKey}
        />
      )}
      {reminders && wantsReminders && !auditor && <ShiftReminders />}
    </>
  );
}
