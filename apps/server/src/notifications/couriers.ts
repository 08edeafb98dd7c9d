import type { Service } from '@timekeeping/service';
import { createAddressGuard } from '../outbound/guard.ts';
import type { Settings } from '../settings.ts';
import { emailCourier } from './email.ts';
import { expoCourier } from './expo.ts';
import { webPushCourier } from './web-push.ts';

/** Gives the service the channels that are set up. Returns the way to cut off what they are sending. */
export function connectCouriers(service: Service, settings: Settings): () => Promise<void> {
  const { smtp, expo, webPush } = settings.notifications;
  const stopping = new AbortController();
  const { signal } = stopping;
  service.couriers = {
    email: smtp && emailCourier(smtp, signal),
    phone: expo && expoCourier(expo, signal),
    browser: webPush ? webPushCourier(service, createAddressGuard(settings.allowPrivateTargets), signal) : undefined,
  };
  return async () => stopping.abort();
}
