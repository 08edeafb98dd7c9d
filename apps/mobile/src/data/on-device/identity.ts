import type { User } from '../auth-provider';

/** Stands where a server's address would. No address that can be typed or linked to equals it. */
export const ON_DEVICE = 'device';

/** It has no password and no token, so there is nothing that a server could be shown. */
export const DEVICE_USER: User = { id: 'device-user', email: 'me@device.invalid', displayName: 'Me', isOperator: true };
