/** The server that the app came from. On a phone there is none, and the address is a setting. */
export const ownServer: string | null = null;
