import type { Instant } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';

export interface TwoStepTables {
  authenticators: {
    userId: string;
    sealedSecret: string;
    /** Null until a first code has shown that the app holds the secret. */
    confirmedAt: Instant | null;
    /** The 30-second step of the last code taken. Only later ones are taken. */
    lastCounter: number;
    failures: number;
    failuresEndAt: Instant;
    recoveryHashes: Json<string[]>;
  };
  /** The companies that require two-step sign-in of their managers. */
  two_step_rules: { companyId: string };
}
