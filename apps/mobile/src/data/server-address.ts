const LINK_KINDS = ['invite', 'setup', 'reset'] as const;

export interface ServerAddress {
  server: string;
  /** What a pasted link is for, and its secret. */
  link: { kind: (typeof LINK_KINDS)[number]; token: string } | null;
}

/** Reads what a person types or pastes: a host, a server's address, or one of its links. Null if it is none. */
export function parseServerAddress(text: string): ServerAddress | null {
  // A link is often pasted with the message around it.
  const address = /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text.trim()}`;
  if (/\s|:\/\/.*:\/\//.test(address)) return null;
  let url: URL;
  try {
    url = new URL(address);
  } catch {
    return null;
  }
  if (url.username || url.password) return null;
  const kind = LINK_KINDS.find((name) => url.pathname.replace(/\/$/, '') === `/${name}`);
  const token = new URLSearchParams(url.hash.slice(1)).get('token');
  return { server: url.origin, link: kind && token ? { kind, token } : null };
}
