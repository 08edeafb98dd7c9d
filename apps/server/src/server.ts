import type { AddressInfo } from 'node:net';
import { JOBS } from '@timekeeping/service';
import { destination, pino } from 'pino';
import { createHttpApp } from './http/app.ts';
import { type InstallationOptions, openInstallation } from './installation.ts';
import { startJobs } from './jobs.ts';

export interface ServerOptions extends InstallationOptions {
  host: string;
  port: number;
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** The API, the web app and the jobs. */
export async function startServer({ host, port, ...options }: ServerOptions) {
  const { settings } = options;
  const log = pino({ level: settings.logLevel }, destination(2));
  const service = await openInstallation(options);
  const app = await createHttpApp(service, settings, log);
  try {
    await app.listen({ host, port });
  } catch (error) {
    await service.close();
    throw error;
  }
  const url = urlOf(app.server.address() as AddressInfo);
  service.settings.publicUrl = settings.publicUrl ?? url;
  const stopJobs = startJobs(service, JOBS, log);

  return {
    url,
    service,
    /** Answers the requests under way first. */
    async close() {
      await Promise.all([app.close(), stopJobs()]);
      await service.close();
    },
  };
}
