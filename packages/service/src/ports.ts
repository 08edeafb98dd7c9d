import { problem } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import type { Notary } from './audit/notary.ts';
import type { Store } from './db/store.ts';
import type { Webhooks } from './erp/port.ts';
import type { EventBus } from './events.ts';
import type { HolidayCalendars } from './holidays/port.ts';
import type { Couriers } from './notifications/couriers.ts';
import type { Host } from './operator/host.ts';
import type { PunchOrder, Recorded } from './punches/record.ts';
import type { IdentityProvider } from './sso/provider.ts';
import type { TaskRunner } from './tasks.ts';

export interface Credentials {
  hashPassword(password: string): Promise<string>;
  /** Takes as long for a null hash as for a real one, so that timing does not tell which addresses have accounts. */
  verifyPassword(hash: string | null, password: string): Promise<boolean>;
  newSecret(): string;
  randomBelow(limit: number): number;
  /** The refresh token that follows this one. Always the same, so a repeated refresh is harmless. */
  nextSecret(secret: string): string;
  /** What is stored in place of a secret. */
  digest(secret: string): string;
  signAccessToken(claims: { userId: string; sessionId: string }): { token: string; expiresInSec: number };
}

/** Encrypts the secrets that must be read back. `owner` names the row, so that one cannot be moved to another. */
export interface Vault {
  seal(secret: string, owner: string): string;
  unseal(sealed: string, owner: string): string;
}

export interface Files {
  /** The file appears whole or not at all. */
  write(id: string, chunks: AsyncIterable<string | Uint8Array>): Promise<void>;
  open(id: string, as: { name: string; type: string }): Promise<File | null>;
  remove(id: string): Promise<void>;
}

/** All that the operations need from the platform that runs them. Only a server has the optional ports: see `needed`. */
export interface Service {
  store: Store;
  events: EventBus;
  credentials: Credentials;
  files: Files;
  vault?: Vault;
  notary?: Notary;
  sso?: IdentityProvider;
  webhooks?: Webhooks;
  holidayCalendars?(): Promise<HolidayCalendars>;
  runTask: TaskRunner;
  /** Has `recordPunches` run on another thread, or else calls `recordHere`. */
  punchThread?: { record(order: PunchOrder, recordHere: () => Promise<Recorded>): Promise<Recorded> };
  host?: Host;
  couriers?: Couriers;
  now(): Instant;
  /** Unique, and increasing with time. */
  newId(): string;
  dataEpoch: string;
  settings: { publicUrl: string; signUpOpen: boolean };
}

export interface RequestContext {
  service: Service;
  /** From a verified access token. */
  sessionId: string | null;
  /** As presented in place of an access token, not yet checked. */
  apiKey?: string;
  /** For the list of signed-in devices. */
  deviceName?(): string | null;
  /** The caller's network address, for limiting failed attempts. */
  address: string;
  /** Present where a browser keeps its refresh token in a cookie. */
  cookie?: { read(): string | undefined; write(refreshToken: string | null): void };
}

export function needed<Port>(port: Port | undefined): Port {
  if (!port) throw problem('NOT_SET_UP');
  return port;
}
