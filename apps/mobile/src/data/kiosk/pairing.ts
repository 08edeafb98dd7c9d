import type { Outputs } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { keyValue } from '@/platform/key-value';
import { keychain } from '@/platform/keychain';
import { keepStorage } from '@/platform/offline-app';
import { openApi } from '../api';
import { session, signOut } from '../session';

const KEY = 'kiosk';
const SECRET_KEY = 'kiosk-secret';

export type Worker = Outputs['kiosks']['roster']['people'][number];

export type Pairing = Outputs['kiosks']['pair'] & {
  server: string;
  /** Its secret is kept, for the punches that it has yet to send. */
  revoked: boolean;
  /** `ackedThrough` is the outbox's latest acknowledgement at the time of asking. */
  roster: { people: Worker[]; ackedThrough: Instant } | null;
};

/** A backup that is restored on another device brings no secret, and so makes no second kiosk. */
function stored(): Pairing | null {
  const rest = keyValue.get(KEY);
  const secret = rest && keychain.get(SECRET_KEY);
  return rest && secret ? { ...JSON.parse(rest), secret } : null;
}

const store = createStore(stored);
keyValue.watch(() => store.setState(stored(), true));

function save(pairing: Pairing): void {
  const { secret, ...rest } = pairing;
  if (keychain.get(SECRET_KEY) !== secret) keychain.set(SECRET_KEY, secret);
  keyValue.set(KEY, JSON.stringify(rest));
  store.setState(pairing, true);
}

/** What makes this device a kiosk, if it is one. */
export const usePairing = () => useStore(store);

/** An answer that comes after the device was revoked or paired again changes nothing. */
export function revisePairing(secret: string, change: Partial<Pairing>): void {
  const pairing = stored();
  if (pairing?.secret === secret && !pairing.revoked) save({ ...pairing, ...change });
}

export async function pairKiosk(server: string, code: string): Promise<void> {
  save({ ...(await openApi.kiosks.pair({ code })), server, revoked: false, roster: null });
  keepStorage();
  // Else everyone at the kiosk would be one address away from the admin's account.
  if (session.store.getState().account) await signOut();
}
