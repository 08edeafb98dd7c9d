import { CHANNELS } from '@timekeeping/contract';
import { DAY } from '@timekeeping/rules';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { announceAlerts } from './announce.ts';
import type { Couriers } from './couriers.ts';
import { deliverAlerts } from './deliver.ts';
import { mailLetters } from './letters.ts';
import { checkReceipts } from './receipts.ts';
import { NEWS_FOR } from './relevance.ts';

/** A loop for each channel, so that none waits for another. One batch a second keeps within the services' limits. */
export function notificationJobs(couriers: Couriers = {}) {
  const channels = CHANNELS.filter((channel) => couriers[channel]);
  const runs: Record<string, (service: Service) => Promise<void>> = {};
  if (channels.length > 0) runs.announceAlerts = announceAlerts;
  if (couriers.email) runs.letters = mailLetters;
  if (couriers.phone) runs.pushReceipts = checkReceipts;
  for (const channel of channels) runs[`${channel}Alerts`] = (service) => deliverAlerts(service, channel);
  return Object.fromEntries(Object.entries(runs).map(([name, run]) => [name, { everyMs: 1000, run }]));
}

/** Also what was left waiting when its channel was switched off. Expo keeps receipts for a day. */
export const forgetOldNotifications = (service: Service) =>
  write(service, async ({ db, now }) => {
    await db
      .deleteFrom('notifications')
      .where((eb) => eb.or([eb('sent', '=', 1).and('dueAt', '<=', now), eb('dueAt', '<=', now - NEWS_FOR)]))
      .execute();
    await db.deleteFrom('letters').where('expiresAt', '<=', now).execute();
    await db
      .deleteFrom('push_receipts')
      .where('sentAt', '<=', now - DAY)
      .execute();
  });
