import type { KeyScope } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';

export interface ApiKeyTables {
  api_keys: {
    id: string;
    companyId: string;
    name: string;
    keyHash: string;
    ending: string;
    scopes: Json<KeyScope[]>;
    /** The admin, as a person, whose powers the key borrows. */
    createdBy: string;
    createdAt: Instant;
    expiresAt: Instant | null;
    lastUsedAt: Instant | null;
    revokedAt: Instant | null;
  };
}
