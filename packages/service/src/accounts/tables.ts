import type { Instant } from '@timekeeping/rules';
import type { Bit } from '../db/columns.ts';

export interface AccountTables {
  server_state: { name: 'dataEpoch' | 'restoredFrom' | 'secretKey' | 'secretKeyDigest' | 'vapidKeys'; value: string };
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    isOperator: Bit;
    createdAt: Instant;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    deviceName: string | null;
    createdAt: Instant;
    refreshedAt: Instant;
  };
  /** One-time links: for the first account, and for setting a new password. */
  account_links: {
    tokenHash: string;
    kind: 'setup' | 'reset';
    userId: string | null;
    /** Set where a company's admin made the link, not the operator. */
    issuedInCompanyId: string | null;
    expiresAt: Instant;
  };
  failed_attempts: { key: string; count: number; expiresAt: Instant };
}
