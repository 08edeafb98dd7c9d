import type { SigningKey, StatementType } from '@timekeeping/contract';
import type { Db } from '../db/database.ts';

/** Hashes and signs. A device that keeps its own records has none, since there is nobody there to prove anything to. */
export interface Notary {
  /** SHA-256 of the value's canonical JSON. */
  digest(value: unknown): string;
  newSalt(): string;
  /** Anyone can hash a forged entry. Only who has the server's secret can seal it. */
  seal(hash: string): string;
  /** A compact JWS. */
  sign(type: StatementType, payload: object): string;
  publicKeys(db: Db): Promise<SigningKey[]>;
}
