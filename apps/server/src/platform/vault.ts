import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Vault } from '@timekeeping/service';
import { keyFor } from './secret-key.ts';

const CIPHER = 'aes-256-gcm';

export function createVault(secretKey: string): Vault {
  const key = keyFor(secretKey, 'stored secrets');
  return {
    seal(secret, owner) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(owner));
      const hidden = Buffer.concat([cipher.update(secret), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), hidden]).toString('base64url');
    },
    unseal(sealed, owner) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, 12), { authTagLength: 16 });
      decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(12, 28));
      return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
    },
  };
}
