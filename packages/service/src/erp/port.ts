import type { QueuedRecord } from './tables.ts';

export interface Attempt extends Pick<QueuedRecord, 'httpStatus' | 'failure'> {
  retryAfter?: string;
}

export interface Webhooks {
  refusalOf(url: string): Promise<'not_https' | 'private_address' | null>;
  newSecret(): string;
  /** Signs and sends one request. It never rejects, and takes 15 seconds at most. */
  post(request: { url: string; secret: string; id: string; body: string }): Promise<Attempt>;
}
