import type { KeyValue } from '@/platform/ports';
import { ownerOf, type User } from './auth-provider';

export interface Identity {
  server: string;
  user: User;
}

export const ownerOfIdentity = ({ server, user }: Identity): string => ownerOf(server, user.id);

/** What the device remembers of the session. Each fact has its own key, so that tabs never undo each other's writes. */
export function sessionMemory(keyValue: KeyValue) {
  const slot = <Value>(key: string) => ({
    read: (): Value | null => JSON.parse(keyValue.get(key) ?? 'null'),
    write: (value: Value) => keyValue.set(key, JSON.stringify(value)),
    clear: () => keyValue.remove(key),
  });
  return {
    /** The address last chosen on Sign-in. */
    server: slot<string>('session.server'),
    signedIn: slot<Identity>('session.signedIn'),
    /** The owner whose refresh token was refused. */
    expired: slot<string>('session.expired'),
    /** Signed out here, but the server has not heard of it yet. */
    leaving: slot<Identity>('session.leaving'),
    workspaceOf: (owner: string) => slot<string>(`session.workspace ${owner}`),
  };
}
