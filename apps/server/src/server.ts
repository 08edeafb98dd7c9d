import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { createErpSender, JOBS, notificationJobs } from '@timekeeping/service';
import { createHttpApp } from './http/app.ts';
import { type InstallationOptions, openInstallation } from './installation.ts';
import { startJobs } from './jobs.ts';
import { createLog } from './log.ts';
import { connectCouriers } from './notifications/couriers.ts';

export interface ServerOptions extends InstallationOptions {
  host: string;
  port: number;
}

/** Past Node's 511, a whole shift that connects at once would wait seconds for the kernel to try again. */
const WAITING_CONNECTIONS = 4096;

/** How long requests and jobs get to finish at shutdown. What is cut off then is repeated, as after a crash. */
const FINISH_MS = 5000;

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** The API, the web app and the jobs. */
export async function startServer({ host, port, ...options }: ServerOptions) {
  const { settings } = options;
  const log = createLog(settings.logLevel);
  const service = await openInstallation(options);
  const stops: (() => PromiseLike<unknown>)[] = [];
  let cutConnections = () => {};

  /** Answers the requests under way first. */
  async function close() {
    await Promise.race([Promise.all(stops.map((stop) => stop())), setTimeout(FINISH_MS, null, { ref: false })]);
    cutConnections();
    await service.close();
  }

  try {
    stops.push(connectCouriers(service, settings));
    if (settings.metrics) stops.push(await (await import('./metrics.ts')).serveMetrics(service, settings.metrics));
    const app = await createHttpApp(service, settings, log);
    stops.push(() => app.close());
    cutConnections = () => app.server.closeAllConnections();
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
    const url = urlOf(app.server.address() as AddressInfo);
    service.settings.publicUrl = settings.publicUrl ?? url;
    stops.push(startJobs(service, JOBS, log));
    stops.push(service.backups.stop, startJobs(service, service.backups.jobs, log));
    const erp = createErpSender(service, (err) => log.error({ err }, 'Sending to an ERP failed, and will go on'));
    stops.push(erp.stop, async () => service.webhooks.stop(), startJobs(service, erp.jobs, log));
    stops.push(startJobs(service, notificationJobs(service.couriers), log));
    return { url, service, close };
  } catch (error) {
    await close();
    throw error;
  }
}
