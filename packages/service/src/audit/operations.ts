import { needed } from '../ports.ts';
import { open } from '../procedure.ts';
import { ownPunches } from './own-punches.ts';

export const evidence = {
  ownPunches,
  keys: open.evidence.keys.handler(async ({ context: { service } }) => ({
    keys: await needed(service.notary).publicKeys(service.store.db),
  })),
};
