import { ORPCError } from '@orpc/server';
import type { Viewer } from '../access/viewer.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';

interface Batch<Item> {
  input: { items: Item[] };
  context: { service: Service; viewer: Viewer };
}

/** A handler that gives each item its own transaction, in order: a refusal undoes nothing, and one may rest on the last. */
export const eachAlone =
  <Item>(act: (tx: Tx, viewer: Viewer, item: Item) => Promise<unknown>) =>
  async ({ input, context: { service, viewer } }: Batch<Item>) => {
    const results = [];
    for (const item of input.items) {
      try {
        await write(service, (tx) => act(tx, viewer, item));
        results.push({ ok: true });
      } catch (error) {
        if (!(error instanceof ORPCError)) throw error;
        results.push({ ok: false, code: error.code, message: error.message });
      }
    }
    return { results };
  };
