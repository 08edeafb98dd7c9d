import { createLocks } from './locks';
import type { Tabs } from './ports';

const channel = new BroadcastChannel('timekeeping');

export const tabs: Tabs = {
  // Plain HTTP has no Web Locks. Two tabs may then upload the same punch, which the server takes once.
  withLock: isSecureContext ? async (name, task) => await navigator.locks.request(name, task) : createLocks(),
  announce: (topic) => channel.postMessage(topic),
  listen(topic, listener) {
    const onMessage = ({ data }: MessageEvent) => data === topic && listener();
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
