import { createORPCClient } from '@orpc/client';
import type { Link } from '@/data/http-link';
import { session } from '@/data/session';
import type { Account } from '@/data/session-store';
import { takeFix } from '@/platform/location';
import { openOutboxStore } from '@/platform/outbox-store';
import { tabs } from '@/platform/tabs';
import { receiptStore } from '@/receipts/device-store';
import { isPending, type OutboxItem } from './items';
import { newOrderedId } from './ordered-id';
import { createOutbox, type Outbox } from './outbox';
import type { Timing } from './scheduler';
import type { KeepReceipts } from './uploader';

const storage = openOutboxStore<OutboxItem>('timekeeping-outbox');
const outboxes = new WeakMap<Account, Outbox>();

const timing: Timing = {
  now: () => Date.now(),
  random: Math.random,
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

export const openOutbox = (owner: string, link: Link, keepReceipts?: KeepReceipts): Outbox =>
  createOutbox({
    owner,
    api: createORPCClient(link),
    storage,
    tabs,
    timing,
    newId: newOrderedId,
    takeFix,
    keepReceipts,
  });

/** It calls through the account's own link, so one user's items can never go up under another's name. */
export function outboxOf(account: Account): Outbox {
  const { owner, link } = account;
  const outbox = outboxes.get(account) ?? openOutbox(owner, link, (receipts) => receiptStore.put(owner, receipts));
  outboxes.set(account, outbox);
  return outbox;
}

export function currentOutbox(): Outbox | null {
  const { account } = session.store.getState();
  return account && outboxOf(account);
}

/** Tries to upload now, and says whether nothing is left waiting. It reads no location and never rejects. */
export async function syncNow(): Promise<boolean> {
  const outbox = currentOutbox();
  await outbox?.syncNow();
  return !outbox?.items.getState().items.some(isPending);
}
