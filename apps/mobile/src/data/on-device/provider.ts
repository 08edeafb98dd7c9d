import type { Api } from '@timekeeping/contract';
import type { AuthProvider } from '../auth-provider';
import type { Link } from '../http-link';
import { claimDatabase } from './claim';
import { DEVICE_USER } from './identity';

let opening: Promise<Api> | undefined;

/** The service and SQLite are loaded only by those who use this mode. A failed opening can be tried again. */
export function openDevice(): Promise<Api> {
  opening ??= claimDatabase()
    .then(async () => (await import('./open')).openDeviceService())
    .catch((error) => {
      opening = undefined;
      throw error;
    });
  return opening;
}

const link: Link = {
  async call(path, input, { signal }) {
    const operation = path.reduce<object>((group, name) => Reflect.get(group, name), await openDevice());
    return (operation as (input: unknown, options: object) => Promise<unknown>)(input, { signal });
  },
};

export const deviceProvider: AuthProvider = {
  openLink: link,
  linkAs: () => link,
  signIn: () => openDevice().then(() => DEVICE_USER),
  signOut: async () => {},
};
