import { useSyncExternalStore } from 'react';
import { session, useSession } from '@/data/session';
import { keyValue } from '@/platform/key-value';
import { push } from '@/platform/push';
import { reminders } from '@/platform/reminders';

export type DeviceSwitch = 'push' | 'reminders';

const listeners = new Set<() => void>();
const keyOf = (name: DeviceSwitch, owner?: string) => `notify.${name}.${owner}`;

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A choice of one user on this device, which whoever signs in next does not inherit. */
export function useDeviceSwitch(name: DeviceSwitch) {
  const key = keyOf(name, useSession().account?.owner);
  function set(on: boolean) {
    if (on) keyValue.set(key, 'on');
    else keyValue.remove(key);
    for (const listener of listeners) listener();
  }
  return [useSyncExternalStore(subscribe, () => keyValue.get(key) !== null), set] as const;
}

/** The server forgets the device too, but a sign-out made offline reaches it only later. */
export const silenceOnSignOut = () =>
  session.store.subscribe(({ account }, { account: before }) => {
    if (!before || account === before) return;
    reminders?.replace([], '');
    if (keyValue.get(keyOf('push', before.owner))) push.unsubscribe().catch(console.warn);
  });
