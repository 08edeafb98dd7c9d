import { Command } from 'commander';
import { DEFAULT_HOST } from '../default-address.ts';
import { limitYoungHeap } from '../platform/young-heap.ts';
import { dataOption, portOption } from './options.ts';
import { closeOnSignal } from './signals.ts';

export const serveCommand = new Command('serve')
  .description('run the API, the web app and the jobs')
  .addOption(portOption())
  .option('--host <H>', 'the address to listen on', DEFAULT_HOST)
  .addOption(dataOption())
  .action(async ({ port, host, data }: { port: number; host: string; data: string }) => {
    limitYoungHeap();
    const [{ startServer }, { readSettings }, { firstRunLink }] = await Promise.all([
      import('../server.ts'),
      import('../settings.ts'),
      import('@timekeeping/service'),
    ]);
    const server = await startServer({ host, port, dataDir: data, settings: readSettings(process.env) });
    closeOnSignal(server.close);
    const link = await firstRunLink(server.service);
    console.log(`Timekeeping is running at ${server.url}`);
    if (link) console.log(`Create the first account with this one-time link:\n  ${link.url}`);
  });
