import { createStore } from 'zustand/vanilla';
import type { OutboxStore, Tabs } from '@/platform/ports';
import { type Items, isPending, type OutboxItem, withoutPastCrew } from './items';

export type Queue = ReturnType<typeof createQueue>;

/** One owner's stored items, and a copy for the screens that never runs ahead of the disk. */
export function createQueue(owner: string, storage: OutboxStore<OutboxItem>, tabs: Tabs) {
  const store = createStore(() => ({ items: [] as Items, current: [] as Items, loaded: false }));
  const topic = `outbox ${owner}`;

  function show(items: Items): Items {
    const shown = store.getState();
    if (!shown.loaded || shown.items !== items)
      store.setState({ items, current: withoutPastCrew(items), loaded: true });
    return items;
  }

  return {
    store,
    topic,
    reload: async () => show(await storage.read(owner)),

    async update(revise: (items: Items) => Items): Promise<Items> {
      let stored: Items | undefined;
      const items = await storage.update(owner, (before) => {
        stored = before;
        return revise(before);
      });
      if (items !== stored) tabs.announce(topic);
      return show(items);
    },

    /** Hears of the items that have just been accepted or refused, whichever tab sent them. */
    onSettled: (listener: (settled: Items) => void) =>
      store.subscribe(({ items }, was) => {
        const waited = new Set(was.current.filter(isPending).map(({ id }) => id));
        if (waited.size === 0) return;
        const settled = items.filter((item) => waited.has(item.id) && !isPending(item));
        if (settled.length > 0) listener(settled);
      }),
  };
}
