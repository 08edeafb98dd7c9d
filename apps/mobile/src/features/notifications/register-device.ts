import { addPushDevice } from '@/data/notifications';
import { i18n } from '@/i18n';
import { push } from '@/platform/push';

export async function registerDevice(webPushKey: string | null): Promise<void> {
  await addPushDevice(await push.subscribe({ webPushKey, name: i18n.t('alerts:title') }));
}
