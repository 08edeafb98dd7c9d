import type { Reminders } from './push-ports';

/** A browser cannot show a notification later, once its page has closed. */
export const reminders: Reminders | null = null;
