import { useMutation } from '@tanstack/react-query';
import { enterDeviceMode } from '@/data/on-device';
import { errorMessage, useTranslation } from '@/i18n';
import { Banner, Button, Divider, Stack, Text } from '@/ui';

export function DeviceModeOffer() {
  const { t } = useTranslation('local');
  const enter = useMutation({ mutationFn: enterDeviceMode });
  return (
    <>
      <Divider />
      <Stack gap={8}>
        {enter.error && <Banner kind="error" message={errorMessage(enter.error)} />}
        <Button icon="device" label={t('offer')} busy={enter.isPending} onPress={enter.mutate} />
        <Text variant="small" tone="muted" align="center">
          {t('offerHint')}
        </Text>
      </Stack>
    </>
  );
}
