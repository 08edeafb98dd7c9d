import { Command } from 'commander';
import { dataOption } from './options.ts';

export const recoverCommand = new Command('recover')
  .description('print a one-time link that sets a new password for an account')
  .argument('<EMAIL>')
  .addOption(dataOption())
  .option('--remove-two-step', 'also turn off two-step sign-in, for someone who has lost their app and codes')
  .action(async (email: string, { data, removeTwoStep }: { data: string; removeTwoStep?: boolean }) => {
    const [{ openExisting }, { recoveryLink }] = await Promise.all([
      import('./existing.ts'),
      import('@timekeeping/service'),
    ]);
    const service = await openExisting(data);
    const link = await recoveryLink(service, email.trim().toLowerCase(), { removeTwoStep }).finally(service.close);
    if (!link) throw new Error(`No account has the address ${email}.`);
    console.log(link.url);
  });
