import { createORPCClient } from '@orpc/client';
import { useQuery } from '@tanstack/react-query';
import { type Instant, MINUTE } from '@timekeeping/rules';
import { useEffect } from 'react';
import { keyValue } from '@/platform/key-value';
import { saveFile } from '@/platform/save-file';
import { tabs } from '@/platform/tabs';
import { receiptStore as store } from '@/receipts/device-store';
import { ALL_TIME } from '@/receipts/kept';
import { reportSlot } from '@/receipts/report';
import { outboxOf } from '@/sync/current-outbox';
import { useMe } from './me';
import { useIsOnDevice } from './on-device';
import { queryClient } from './query-client';
import { session, useSession } from './session';

const CHECK_EVERY_MS = 15 * MINUTE;
/** Leaves the first seconds to the screen, and to someone who opened the app to punch. */
const CHECK_AFTER_MS = 3000;

const KEY = 'receipts';
const FROM_DEVICE = { networkMode: 'always', staleTime: 0 } as const;

const useOwner = () => useSession().account?.owner ?? '';
const ownReport = (owner: string) => reportSlot(keyValue, owner).read();

/** With `now`, it compares every receipt whenever the last check was. */
export async function checkReceipts(when: 'now' | 'ifDue'): Promise<void> {
  const { account } = session.store.getState();
  if (!account) return;
  const { owner, link } = account;
  await tabs
    .withLock(`${KEY} ${owner}`, async () => {
      const sinceLast = Math.abs(Date.now() - (ownReport(owner).checkedAt ?? 0));
      if (when === 'ifDue' && sinceLast < CHECK_EVERY_MS) return;
      const checker = await import('@/receipts/check');
      const ports = { owner, store, keyValue, outbox: outboxOf(account), now: Date.now };
      await checker.checkReceipts({ ...ports, api: createORPCClient(link) }, when === 'now');
    })
    .finally(() => queryClient.invalidateQueries({ queryKey: [KEY] }));
}

/** What the checks have found. While it is shown, each fresh answer about the user starts one, if one is due. */
export function useReceiptReport() {
  const owner = useOwner();
  const onDevice = useIsOnDevice();
  const heardAt = useMe().dataUpdatedAt;
  useEffect(() => {
    if (onDevice || !heardAt) return;
    // A check that fails says nothing of the records, and the next answer tries again.
    const timer = setTimeout(() => checkReceipts('ifDue').catch(() => {}), CHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [onDevice, heardAt]);
  const read = () => ownReport(owner);
  return useQuery({ ...FROM_DEVICE, queryKey: [KEY, owner, 'report'], queryFn: read, initialData: read }).data;
}

export function useReceiptCount() {
  const owner = useOwner();
  return useQuery({ ...FROM_DEVICE, queryKey: [KEY, owner, 'count'], queryFn: () => store.count(owner) });
}

/** Whether this device holds a receipt for the punch, at the time that is shown for it. */
export function useHasReceipt({ id, at, state }: { id: string; at: Instant; state: string }): boolean {
  const owner = useOwner();
  const { data } = useQuery({
    ...FROM_DEVICE,
    queryKey: [KEY, owner, id, at, state],
    queryFn: async () => (await store.read(owner, { from: at, to: at + 1 })).some(({ punchId }) => punchId === id),
    enabled: !useIsOnDevice(),
  });
  return data ?? false;
}

/** One JWS a line, oldest first, as `timekeeping verify --receipts` reads them. */
export async function saveReceipts(): Promise<void> {
  const receipts = await store.read(session.store.getState().account?.owner ?? '', ALL_TIME);
  const text = receipts.reverse().map(({ jws }) => `${jws}\n`);
  const name = `receipts_${new Date().toISOString().slice(0, 10)}.txt`;
  await saveFile(new File([text.join('')], name, { type: 'text/plain;charset=utf-8' }));
}
