import * as burnt from 'burnt';
import { Platform } from 'react-native';
import { announce } from './announce';

function show(preset: 'done' | 'error' | 'none', title: string, message?: string) {
  const duration = preset === 'error' ? 6 : 3;
  announce(title, message);
  // Android's toast has only a title.
  if (Platform.OS === 'android' && message) burnt.toast({ preset, duration, title: `${title}\n${message}` });
  else burnt.toast({ preset, duration, title, message });
}

/** For news that may be missed. Whatever needs an answer belongs in a `Banner`. */
export const toast = {
  success: (title: string, message?: string) => show('done', title, message),
  error: (title: string, message?: string) => show('error', title, message),
  info: (title: string, message?: string) => show('none', title, message),
};
