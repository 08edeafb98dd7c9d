import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './ports';

const KEY = 'refresh-token';
// The background upload runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  inCookie: false,
  async read(owner) {
    const held = JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '{}');
    return held.owner === owner ? held.refreshToken : undefined;
  },
  write: (owner, refreshToken) => SecureStore.setItemAsync(KEY, JSON.stringify({ owner, refreshToken }), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
