import type { Outputs } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { keyValue } from '@/platform/key-value';
import { keepStorage } from '@/platform/offline-app';
import { openApi } from '../api';
import { session, signOut } from '../session';

const KEY = 'kiosk';

export type Worker = Outputs['kiosks']['roster']['people'][number];

export type Pairing = Outputs['kiosks']['pair'] & {
  server: string;
  /** Its secret is kept, for the punches that it has yet to send. */
  revoked: boolean;
  /** `ackedThrough` is the outbox's latest acknowledgement at the time of asking. */
  roster: { people: Worker[]; ackedThrough: Instant } | null;
};

const stored = (): Pairing | null => JSON.parse(keyValue.get(KEY) ?? 'null');
const store = createStore(stored);
keyValue.watch(() => store.setState(stored(), true));

function save(pairing: Pairing): void {
  keyValue.set(KEY, JSON.stringify(pairing));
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
