import type { Instant } from '@timekeeping/rules';

export interface KioskTables {
  /** It has a code until a device trades that for a secret. A revoked one stays, since punches name it. */
  kiosks: {
    id: string;
    companyId: string;
    branchId: string;
    name: string;
    codeHash: string | null;
    codeExpiresAt: Instant | null;
    secretHash: string | null;
    lastSeenAt: Instant | null;
    revokedAt: Instant | null;
  };
  /** What a person identifies themselves with, at the kiosks of all their branches. */
  kiosk_keys: {
    personId: string;
    companyId: string;
    pinSalt: string | null;
    pinVerifier: string | null;
    badgeDigest: string | null;
  };
}
