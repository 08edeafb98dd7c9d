import { removePushDevice, useChannels } from '@/data/notifications';
import { useTranslation } from '@/i18n';
import { push } from '@/platform/push';
import { reminders } from '@/platform/reminders';
import { Face, Section, Text } from '@/ui';
import { AlertChoices } from './AlertChoices';
import { AllowedSwitch } from './AllowedSwitch';
import { registerDevice } from './register-device';

/** Offers only what this server and this device can do. */
export function NotificationsSection() {
  const { t } = useTranslation('notifications');
  const { channels = [], webPushKey = null } = useChannels().data ?? {};
  const pushesHere = channels.includes(push.channel);
  if (channels.length === 0 && !reminders) return null;

  const applyPush = (on: boolean) => (on ? registerDevice(webPushKey) : removePushDevice().then(push.unsubscribe));
  return (
    <Section title={t('title')} description={channels.length > 0 ? t('description') : undefined}>
      {(pushesHere || reminders) && (
        <Face>
          {pushesHere &&
            (push.isAvailable ? (
              <AllowedSwitch name="push" label={t(`here.${push.channel}`)} hint={t('here.hint')} apply={applyPush} />
            ) : (
              <Text tone="muted">{t(`unavailable.${push.channel}`)}</Text>
            ))}
          {reminders && (
            <AllowedSwitch
              name="reminders"
              label={t('reminders.label')}
              hint={t('reminders.hint')}
              apply={async (on) => on || reminders?.replace([], '')}
            />
          )}
        </Face>
      )}
      {channels.length > 0 && <AlertChoices channels={channels} />}
    </Section>
  );
}
