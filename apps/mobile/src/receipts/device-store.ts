import { openReceiptStore } from './store';

/** Apart from the outbox, which is read whole at each swipe. It is opened only when it is first used. */
export const receiptStore = openReceiptStore('timekeeping-receipts');
