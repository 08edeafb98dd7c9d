import { onTestFinished } from 'vitest';
import { checkReceipts } from '@/receipts/check';
import { ALL_TIME } from '@/receipts/kept';
import { alarmsIn, reportSlot } from '@/receipts/report';
import { openReceiptStore as openSqlite } from '@/receipts/store';
import { openReceiptStore as openIndexedDb } from '@/receipts/store.web';
import { PASSWORD } from '../../../server/test/support/index.ts';
import { createDevice } from '../sync/device';

/** A new device that keeps receipts, on which this member has signed in. */
export async function deviceOf(server, { email, membershipId }, companyId, platform = 'phone') {
  const device = createDevice(platform, server);
  const store = platform === 'phone' ? openSqlite(':memory:') : openIndexedDb(crypto.randomUUID());
  device.receiptStore = store;
  let tab = device.launch();
  const signIn = (as = email) => tab.session.signIn({ email: as, password: PASSWORD });
  await signIn();
  onTestFinished(() => tab.kill());
  const owner = () => tab.session.store.getState().account.owner;
  const report = () => reportSlot(tab.keyValue, owner()).read();

  return Object.assign(device, {
    signIn,
    report,
    tab: () => tab,
    kept: () => store.read(owner(), ALL_TIME),
    count: () => store.count(owner()),
    relaunch() {
      tab.kill();
      tab = device.launch();
    },
    async swipe(type, time) {
      server.setClock(time);
      const punch = await tab.punch({ companyId, membershipId }, type);
      await tab.sync();
      return punch.id;
    },
    /** Checks, and gives what the worker is warned of. */
    async check(everything = false) {
      const { api, outbox, keyValue } = tab;
      await checkReceipts({ owner: owner(), api, outbox, keyValue, store, now: server.now }, everything);
      return alarmsIn(report());
    },
  });
}
