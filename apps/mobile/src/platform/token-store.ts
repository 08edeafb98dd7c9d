import * as SecureStore from 'expo-secure-store';
import { ON_THIS_DEVICE } from './keychain';
import type { TokenStore } from './ports';

const KEY = 'refresh-token';

export const tokenStore: TokenStore = {
  inCookie: false,
  async read(owner) {
    const held = JSON.parse((await SecureStore.getItemAsync(KEY, ON_THIS_DEVICE)) ?? '{}');
    return held.owner === owner ? held.refreshToken : undefined;
  },
  write: (owner, refreshToken) =>
    SecureStore.setItemAsync(KEY, JSON.stringify({ owner, refreshToken }), ON_THIS_DEVICE),
  clear: () => SecureStore.deleteItemAsync(KEY, ON_THIS_DEVICE),
};
