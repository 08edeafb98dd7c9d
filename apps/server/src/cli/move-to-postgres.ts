import { Command } from 'commander';
import { dataOption } from './options.ts';

export const moveToPostgresCommand = new Command('move-to-postgres')
  .description('copy a stopped SQLite installation into the empty PostgreSQL database of DATABASE_URL')
  .addOption(dataOption())
  .action(async ({ data }: { data: string }) => {
    const { databaseUrl, secretKey } = (await import('../settings.ts')).readSettings(process.env);
    if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
    const { moveToPostgres } = await import('../database/move-to-postgres.ts');
    const retired = await moveToPostgres({ dataDir: data, databaseUrl, givenKey: secretKey }, console.error);
    console.log(`Moved. Start the server with this DATABASE_URL. The old database is kept as ${retired}.`);
  });
