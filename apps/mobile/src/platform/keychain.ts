import * as SecureStore from 'expo-secure-store';
import type { KeyValue } from './ports';

// The background upload runs while the phone is locked.
export const ON_THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** For small secrets. Unlike the app's files, they are encrypted and go into no backup. */
export const keychain: Pick<KeyValue, 'get' | 'set'> = {
  get: (key) => SecureStore.getItem(key, ON_THIS_DEVICE),
  set: (key, value) => SecureStore.setItem(key, value, ON_THIS_DEVICE),
};
