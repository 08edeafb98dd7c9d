/** Small values that are read without waiting, so that the first frame already knows who is signed in. */
export interface KeyValue {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Hears of changes made by another tab. */
  watch(listener: () => void): () => void;
}

/** Holds the one refresh token of the device. An `owner` names a server and a user. */
export interface TokenStore {
  /** The token is in an HttpOnly cookie, which scripts cannot read and which all tabs share. */
  inCookie: boolean;
  read(owner: string): Promise<string | undefined>;
  write(owner: string, refreshToken: string | undefined): Promise<void>;
  clear(): Promise<void>;
}

/** What the tabs of a browser share. A phone is one tab. */
export interface Tabs {
  withLock<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Tells the other tabs. */
  announce(topic: string): void;
  listen(topic: string, listener: () => void): () => void;
}

export interface Row {
  id: string;
  seq: number;
}

/**
 * Each owner's rows in the order of `seq`, which a row keeps. A promise resolves only once the change is on disk. Rows
 * that have not changed come back as the same array.
 */
export interface OutboxStore<Item extends Row> {
  read(owner: string): Promise<readonly Item[]>;
  /** One transaction, also across tabs. Rows that `revise` returns untouched are not written again. */
  update(owner: string, revise: (items: readonly Item[]) => readonly Item[]): Promise<readonly Item[]>;
}

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mocked: boolean;
}

export const FIX_TIMEOUT_MS = 15_000;

export interface FixRequest {
  withinMs: number;
  /** Whether the person may be asked for permission. */
  mayAsk: boolean;
}

/** `insecure`: a browser gives no location to a page served over plain HTTP. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'insecure';
