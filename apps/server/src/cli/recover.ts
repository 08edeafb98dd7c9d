import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { dataOption } from './options.ts';

export const recoverCommand = new Command('recover')
  .description('print a one-time link that sets a new password for an account')
  .argument('<EMAIL>')
  .addOption(dataOption())
  .option('--remove-two-step', 'also turn off two-step sign-in, for someone who has lost their app and codes')
  .action(async (email: string, { data, removeTwoStep }: { data: string; removeTwoStep?: boolean }) => {
    const [{ openInstallation }, { sqliteFileIn }, { readSettings }, { recoveryLink }] = await Promise.all([
      import('../installation.ts'),
      import('../database/open.ts'),
      import('../settings.ts'),
      import('@timekeeping/service'),
    ]);
    const settings = readSettings(process.env);
    if (!settings.databaseUrl && !existsSync(sqliteFileIn(data))) throw new Error(`${data} holds no Timekeeping data.`);
    const service = await openInstallation({ dataDir: data, settings });
    const link = await recoveryLink(service, email.trim().toLowerCase(), { removeTwoStep }).finally(service.close);
    if (!link) throw new Error(`No account has the address ${email}.`);
    console.log(link.url);
  });
