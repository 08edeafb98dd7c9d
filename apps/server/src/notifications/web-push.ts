import { request } from 'node:https';
import { type Couriers, type Message, type Outcome, type Service, settledVapidKeys } from '@timekeeping/service';
import type { RequestDetails, VapidKeys } from 'web-push';
import type { AddressGuard } from '../outbound/guard.ts';
import { bounded, failure, PUSH_LIFETIME_SEC } from './attempt.ts';

/** Not the library's own sending, which cannot be aborted and reads an answer of any length. */
const post = (guard: AddressGuard, { endpoint, headers, body }: RequestDetails, signal: AbortSignal) =>
  new Promise<number>((resolve, reject) => {
    request(endpoint, { method: 'POST', headers, agent: guard.agentFor(endpoint), signal }, (response) => {
      resolve(response.statusCode ?? 0);
      response.destroy();
    })
      .on('error', reject)
      .on('close', () => reject(new Error('No answer')))
      .end(body);
  });

export function webPushCourier(service: Service, guard: AddressGuard, stopping: AbortSignal): Couriers['browser'] {
  let keys: VapidKeys | undefined;
  async function vapidKeys() {
    keys ??= await settledVapidKeys(service, (await import('web-push')).generateVAPIDKeys());
    return keys;
  }

  async function sendOne({ to, ...payload }: Message): Promise<Outcome> {
    if (!to.keys) return { status: 'gone' };
    const { generateRequestDetails } = await import('web-push');
    const { protocol, origin, hostname } = new URL(service.settings.publicUrl);
    const subject = protocol === 'https:' ? origin : `mailto:postmaster@${hostname}`;
    const details = generateRequestDetails({ endpoint: to.address, keys: to.keys }, JSON.stringify(payload), {
      vapidDetails: { subject, ...(await vapidKeys()) },
      TTL: PUSH_LIFETIME_SEC,
      urgency: 'high',
    });
    const statusCode = await bounded(stopping, (signal) => post(guard, details, signal));
    if (statusCode === 404 || statusCode === 410) return { status: 'gone' };
    return statusCode >= 200 && statusCode < 300 ? { status: 'sent' } : failure({ statusCode });
  }

  return {
    batch: 50,
    publicKey: async () => (await vapidKeys()).publicKey,
    accepts: async (endpoint) => (await guard.refusalOf(endpoint)) === null,
    send: (messages) => Promise.all(messages.map((message) => sendOne(message).catch(failure))),
  };
}
