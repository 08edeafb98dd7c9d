import type { Api, Outputs } from '@timekeeping/contract';
import type { Link } from './http-link';

export type Grant = Outputs['accounts']['signIn'];
export type User = Grant['user'];

/** How the app gets an identity and makes calls under it. There is one for each place that records are kept. */
export interface AuthProvider {
  /** For calls that need no identity. */
  openLink: Link;
  /** `prove` signs in, signs up or resets a password. A provider with a fixed identity need not call it. */
  signIn(prove: (accounts: Api['accounts']) => Promise<Grant>): Promise<User>;
  /** Rejects when it has to be tried again later. */
  signOut(userId: string): Promise<void>;
  /** Calls as this user and never as another. `onRefused` hears that the user has to sign in again. */
  linkAs(userId: string, onRefused: () => void): Link;
}

/** Tokens, caches and the outbox are kept under this name. */
export const ownerOf = (server: string, userId: string): string => `${server} ${userId}`;

/** Held while the refresh token is used or replaced, since all tabs share it. */
export const SESSION_LOCK = 'session';
