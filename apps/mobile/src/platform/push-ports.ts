import type { PushDevice } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';

export interface Push {
  channel: PushDevice['channel'];
  /** False in a browser without Web Push, and in a phone build that belongs to no Expo project. */
  isAvailable: boolean;
  /** Whether the system lets the app notify. Only with `ask` is the person asked, which needs a tap. */
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  /** `name` is what the system's settings call these notifications. */
  subscribe(options: { webPushKey: string | null; name: string }): Promise<PushDevice>;
  /** Ends the subscription, and clears what is on show. */
  unsubscribe(): Promise<void>;
  /** Hears which page a tapped notification leads to. */
  onOpened(listener: (path: string) => void): () => void;
}

export interface Reminders {
  /** Leaves just these scheduled. */
  replace(reminders: { at: Instant; title: string; body: string }[], name: string): Promise<void>;
}
