import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { SESSION_IDLE_LIFETIME } from './sessions.ts';

export const forgetExpiredCredentials = (service: Service) =>
  write(service, async ({ db, now }) => {
    await db
      .deleteFrom('sessions')
      .where('refreshedAt', '<=', now - SESSION_IDLE_LIFETIME)
      .execute();
    for (const table of ['account_links', 'invites', 'failed_attempts', 'sso_handoffs'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
  });
