import { randomBytes } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { request } from 'node:http';
import type { Attempt, Webhooks } from '@timekeeping/service';
import { Webhook } from 'standardwebhooks';
import type { AddressGuard } from '../outbound/guard.ts';

/** Only an answer's status counts. A short, prompt body is read just so that the connection can be used again. */
const MAX_BODY = { bytes: 64 * 1024, ms: 500 };

type Request = Parameters<Webhooks['post']>[0];

function failureOf({ message, code = '' }: NodeJS.ErrnoException): Attempt['failure'] {
  // The guard's errors have no code.
  if (!code && /allowed/.test(message)) return 'not_allowed';
  return /CERT|SSL|TLS|SIGNATURE/.test(code) ? 'certificate' : 'unreachable';
}

function headersFor({ id, secret, body }: Request) {
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': 'timekeeping',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
}

/** Sends Standard Webhooks through the address guard. `stop` ends the requests under way. */
export function createWebhooks(guard: AddressGuard, timeoutMs = 15_000): Webhooks & { stop(): void } {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const send = (message: Request) =>
    new Promise<Attempt>((resolve) => {
      const options = { method: 'POST', headers: headersFor(message), signal: stopping.signal };
      // The agent speaks TLS where the address asks for it.
      const outgoing = request(message.url, { ...options, agent: guard.agentFor(message.url) });
      let outcome: Attempt | undefined;
      let timer = setTimeout(() => {
        outcome = { httpStatus: null, failure: 'timeout' };
        outgoing.destroy();
      }, timeoutMs);

      outgoing.on('response', (response) => {
        outcome = {
          httpStatus: response.statusCode ?? null,
          failure: null,
          retryAfter: response.headers['retry-after'],
        };
        clearTimeout(timer);
        timer = setTimeout(() => outgoing.destroy(), MAX_BODY.ms);
        let bytes = 0;
        response.on('data', (chunk: Buffer) => {
          bytes += chunk.length;
          if (bytes > MAX_BODY.bytes) outgoing.destroy();
        });
      });
      outgoing.on('error', (error) => {
        outcome ??= { httpStatus: null, failure: failureOf(error) };
      });
      outgoing.on('close', () => {
        clearTimeout(timer);
        resolve(outcome ?? { httpStatus: null, failure: 'unreachable' });
      });
      outgoing.end(message.body);
    });

  return {
    refusalOf: guard.refusalOf,
    newSecret: () => `whsec_${randomBytes(32).toString('base64')}`,
    post: (message) => send(message).catch((error) => ({ httpStatus: null, failure: failureOf(error) })),
    stop: () => stopping.abort(),
  };
}
