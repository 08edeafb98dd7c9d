import type { Instant } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { Identity } from './provider.ts';

export interface SsoTables {
  sso_identities: Omit<Identity, 'name'> & { userId: string };
  /** An identity that the provider has vouched for, until the app that asked collects it. */
  sso_handoffs: { proofHash: string; identity: Json<Identity>; expiresAt: Instant };
}
