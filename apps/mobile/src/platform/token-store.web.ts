import type { TokenStore } from './ports';

export const tokenStore: TokenStore = {
  inCookie: true,
  read: async () => undefined,
  write: async () => {},
  clear: async () => {},
};
