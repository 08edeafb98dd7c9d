import { Alert } from 'react-native';
import { i18n } from '@/i18n';
import type { Question } from './question';

/** Phones ask with the system's alert, which iOS can show over an open dialog; a second modal it cannot. */
export function confirm({ title, message, confirmLabel, cancelLabel, danger }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? i18n.t('action.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: danger ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const ConfirmHost = () => null;
