import type { Couriers, Message, Outcome } from '@timekeeping/service';
import { bounded, failure } from './attempt.ts';

/** A refusal of anything but the recipient is the operator's to mend, and the mail waits for that. */
const isRefusedRecipient = ({ command, responseCode }: { command?: string; responseCode?: number }) =>
  command === 'RCPT TO' && [550, 551, 553].includes(responseCode ?? 0);

export function emailCourier({ url, from }: { url: string; from: string }, stopping: AbortSignal): Couriers['email'] {
  async function sendOne({ to, title, body }: Message, signal: AbortSignal): Promise<Outcome> {
    const { createTransport } = await import('nodemailer');
    await createTransport(url).sendMail({
      from,
      to: { name: '', address: to.address },
      subject: title,
      text: body,
      headers: { 'Auto-Submitted': 'auto-generated' },
      signal,
    });
    return { status: 'sent' };
  }

  const outcomeOf = (message: Message) =>
    bounded(stopping, (signal) => sendOne(message, signal)).catch(
      (error): Outcome => ({ ...failure(error), final: isRefusedRecipient(error) }),
    );

  // Providers allow few connections at once.
  return { batch: 3, send: (messages) => Promise.all(messages.map(outcomeOf)) };
}
