import { needed, type Service } from '../ports.ts';

export const sealValue = (service: Service, value: unknown, owner: string) =>
  needed(service.vault).seal(JSON.stringify(value), owner);

/** Null for what was sealed under a secret key that the installation has since replaced. */
export function unsealValue<Value>(service: Service, sealed: string, owner: string): Value | null {
  const vault = needed(service.vault);
  try {
    return JSON.parse(vault.unseal(sealed, owner));
  } catch {
    return null;
  }
}
