import type { Couriers, Message, Outcome } from '@timekeeping/service';
import type { Expo } from 'expo-server-sdk';
import * as v from 'valibot';
import { bounded, failure, PUSH_LIFETIME_SEC } from './attempt.ts';

const MAX_ANSWER_BYTES = 1_000_000;

/** A ticket or a receipt. */
const Answer = v.variant('status', [
  v.object({ status: v.literal('ok'), id: v.optional(v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/))) }),
  v.object({ status: v.literal('error'), details: v.optional(v.object({ error: v.optional(v.string()) })) }),
]);

function outcomeOf(answer: unknown): Outcome {
  const { success, output } = v.safeParse(Answer, answer);
  if (!success) return failure({ code: 'UnreadableAnswer' });
  if (output.status === 'ok') return { status: 'sent', receiptId: output.id };
  return output.details?.error === 'DeviceNotRegistered'
    ? { status: 'gone' }
    : failure({ code: output.details?.error });
}

const toExpo = ({ to, title, body, path }: Message) => ({
  to: to.address,
  title,
  body,
  data: { path },
  ttl: PUSH_LIFETIME_SEC,
  priority: 'high' as const,
  sound: 'default' as const,
  channelId: 'alerts',
});

export function expoCourier({ accessToken }: { accessToken?: string }, stopping: AbortSignal): Couriers['phone'] {
  // The library takes no signal, so each exchange has connections of its own to cut.
  const ask = <Result>(question: (expo: Expo) => Promise<Result>) =>
    bounded(stopping, async (signal) => {
      const { Expo, Agent } = await import('./expo-libraries.ts');
      signal.throwIfAborted();
      const httpAgent = new Agent({ maxResponseSize: MAX_ANSWER_BYTES });
      const cut = () => httpAgent.destroy();
      signal.addEventListener('abort', cut);
      return question(new Expo({ accessToken, httpAgent, retryMinTimeout: 100 })).finally(() => {
        signal.removeEventListener('abort', cut);
        return cut();
      });
    });

  async function send(messages: Message[]): Promise<Outcome[]> {
    try {
      return (await ask((expo) => expo.sendPushNotificationsAsync(messages.map(toExpo)))).map(outcomeOf);
    } catch (error) {
      // Expo refuses a whole batch for one token of another project's app, which must not silence everyone else.
      if (Object(error).code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS' || messages.length === 1) {
        return messages.map(() => failure(error));
      }
      const half = messages.length >> 1;
      return (await Promise.all([send(messages.slice(0, half)), send(messages.slice(half))])).flat();
    }
  }

  return {
    batch: 100,
    send,
    async receipts(ids) {
      const receipts = await ask((expo) => expo.getPushNotificationReceiptsAsync(ids)).catch((error) => {
        throw new Error(`Expo gave no receipts: ${failure(error).reason}`);
      });
      return new Map(ids.filter((id) => receipts[id]).map((id) => [id, outcomeOf(receipts[id])]));
    },
  };
}
