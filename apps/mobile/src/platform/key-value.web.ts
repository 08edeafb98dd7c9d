import type { KeyValue } from './ports';

export const keyValue: KeyValue = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  watch(listener) {
    // A page that returns from the back-forward cache has missed every storage event.
    const events = ['storage', 'pageshow'];
    for (const event of events) addEventListener(event, listener);
    return () => {
      for (const event of events) removeEventListener(event, listener);
    };
  },
};
