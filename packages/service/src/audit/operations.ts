import { needed } from '../ports.ts';
import { open } from '../procedure.ts';

export const evidence = {
  keys: open.evidence.keys.handler(async ({ context: { service } }) => ({
    keys: await needed(service.notary).publicKeys(service.store.db),
  })),
};
