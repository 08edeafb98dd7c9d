import { Command } from 'commander';
import { dataOption } from './options.ts';

export const rotateKeyCommand = new Command('rotate-key')
  .description('sign receipts, locks and evidence packs with a new key from now on')
  .addOption(dataOption())
  .action(async ({ data }: { data: string }) => {
    const [{ openExisting }, { rotateSigningKey }] = await Promise.all([
      import('./existing.ts'),
      import('../evidence/signing-keys.ts'),
    ]);
    const service = await openExisting(data);
    console.log(await rotateSigningKey(service.store, service.vault).finally(service.close));
    console.error('Restart the servers to sign with this key. What the old keys signed stays valid.');
  });
