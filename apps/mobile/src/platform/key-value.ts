import { createMMKV } from 'react-native-mmkv';
import type { KeyValue } from './ports';

const storage = createMMKV({ id: 'timekeeping' });

export const keyValue: KeyValue = {
  get: (key) => storage.getString(key) ?? null,
  set: (key, value) => storage.set(key, value),
  remove: (key) => void storage.remove(key),
  keys: () => storage.getAllKeys(),
  watch: () => () => {},
};
