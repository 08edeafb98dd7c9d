import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast.success(i18n.t('form.copied'));
  else toast.error(i18n.t('form.copyFailed'));
}
