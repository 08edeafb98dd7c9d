import { createLocks } from './locks';
import type { Tabs } from './ports';

export const tabs: Tabs = { withLock: createLocks(), announce: () => {}, listen: () => () => {} };
