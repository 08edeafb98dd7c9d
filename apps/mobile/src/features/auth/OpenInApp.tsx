import { Platform } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, Divider, Text } from '@/ui';

/** Hands an invitation from a phone's browser to the installed app. */
export function OpenInApp({ inviteToken }: { inviteToken: string }) {
  const { t } = useTranslation('auth');
  if (Platform.OS !== 'web' || !matchMedia('(pointer: coarse)').matches) return null;
  const link = `timekeeping://invite?${new URLSearchParams({ server: location.origin, token: inviteToken })}`;
  return (
    <>
      <Divider />
      <Button icon="device" label={t('invite.openInApp')} onPress={() => location.assign(link)} />
      <Text variant="small" tone="muted" align="center">
        {t('invite.openInAppHint')}
      </Text>
    </>
  );
}
