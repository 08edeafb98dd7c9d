import { Command } from 'commander';
import { dataOption } from './options.ts';
import { exitOnSignal } from './signals.ts';

export const backupCommand = new Command('backup')
  .description('write the data and its key to one file, also while the server runs')
  .addOption(dataOption())
  .requiredOption('--to <FILE>', 'the .tar.gz file to write')
  .action(async ({ data, to }: { data: string; to: string }) => {
    exitOnSignal();
    const [{ backUpToFile }, { readSettings }] = await Promise.all([
      import('../backup/create.ts'),
      import('../settings.ts'),
    ]);
    const { databaseUrl, secretKey } = readSettings(process.env);
    const bytes = await backUpToFile({ dataDir: data, databaseUrl, givenKey: secretKey }, to);
    console.log(`Backed up to ${to} (${bytes.toLocaleString('en')} bytes).`);
  });
