import { useState } from 'react';
import { removePushDevice, useChannels } from '@/data/notifications';
import { useTranslation } from '@/i18n';
import { push } from '@/platform/push';
import { reminders } from '@/platform/reminders';
import { Face, ListRow, Section, Stack, Text } from '@/ui';
import { AlertChoices } from './AlertChoices';
import { AllowedSwitch } from './AllowedSwitch';
import { registerDevice } from './register-device';

const INSET = { paddingHorizontal: 16, paddingVertical: 8 };

/** Offers only what this server and this device can do. */
export function NotificationsSection() {
  const { t } = useTranslation('notifications');
  const { channels = [], webPushKey = null } = useChannels().data ?? {};
  const [choosing, setChoosing] = useState(false);
  const pushesHere = channels.includes(push.channel);
  if (channels.length === 0 && !reminders) return null;

  const applyPush = (on: boolean) => (on ? registerDevice(webPushKey) : removePushDevice().then(push.unsubscribe));
  return (
    <Section title={t('title')}>
      <Face rows>
        {pushesHere && (
          <Stack style={INSET}>
            {push.isAvailable ? (
              <AllowedSwitch name="push" label={t(`here.${push.channel}`)} hint={t('here.hint')} apply={applyPush} />
            ) : (
              <Text tone="muted">{t(`unavailable.${push.channel}`)}</Text>
            )}
          </Stack>
        )}
        {reminders && (
          <Stack style={INSET}>
            <AllowedSwitch
              name="reminders"
              label={t('reminders.label')}
              hint={t('reminders.hint')}
              apply={async (on) => on || reminders?.replace([], '')}
            />
          </Stack>
        )}
        {channels.length > 0 && (
          <ListRow
            icon="alerts"
            title={t('choices.title')}
            subtitle={channels.map((channel) => t(`channel.${channel}`)).join(' · ')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Face>
      {choosing && <AlertChoices channels={channels} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
