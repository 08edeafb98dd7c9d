import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Instant } from '@timekeeping/rules';
import {
  createEventBus,
  declareRestore,
  loadDataEpoch,
  type Service,
  type Store,
  type Vault,
} from '@timekeeping/service';
import { v7 as uuid } from 'uuid';
import { type AutomaticBackups, automaticBackups } from './backup/automatic.ts';
import { filesOf, openStore } from './database/open.ts';
import { punchThreadFor } from './database/punch-thread.ts';
import { DEFAULT_HOST, DEFAULT_PORT } from './default-address.ts';
import { createWebhooks } from './erp/webhooks.ts';
import { openNotary } from './evidence/notary.ts';
import { ensureSigningKey } from './evidence/signing-keys.ts';
import { createAddressGuard } from './outbound/guard.ts';
import { createCredentials, type ServerCredentials } from './platform/credentials.ts';
import { loadSecretKey } from './platform/secret-key.ts';
import { startTaskRunner } from './platform/task-runner.ts';
import { createVault } from './platform/vault.ts';
import type { Settings } from './settings.ts';

export interface InstallationOptions {
  dataDir: string;
  settings: Settings;
  now?: () => Instant;
}

export interface Installation extends Service {
  /** On PostgreSQL it has connections of its own, so that a punch queues behind no other work. */
  storeForPunches: Store;
  credentials: ServerCredentials;
  vault: Vault;
  backups: AutomaticBackups;
  webhooks: ReturnType<typeof createWebhooks>;
  close(): Promise<void>;
}

/** The service on this machine's data, with no HTTP and no jobs. */
export async function openInstallation({
  settings,
  now = Date.now,
  ...options
}: InstallationOptions): Promise<Installation> {
  const dataDir = resolve(options.dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const location = { dataDir, databaseUrl: settings.databaseUrl };
  const backups = automaticBackups({ ...location, givenKey: settings.secretKey }, settings.backup);
  const store = await openStore(location, () => backups.beforeUpgrade(now()));
  const secretKey = await loadSecretKey(store, dataDir, settings).catch(async (error) => {
    await store.close();
    throw error;
  });
  const vault = createVault(secretKey);
  await ensureSigningKey(store, vault);
  const events = createEventBus();
  const sharedEvents = settings.databaseUrl
    ? await (await import('./database/postgres-events.ts')).bridgeEvents(events, settings.databaseUrl)
    : undefined;
  const tasks = startTaskRunner(location, secretKey);
  const punchThread = store.sqliteWriter && punchThreadFor(store.sqliteWriter, secretKey, { now, events });
  const installation: Installation = {
    store,
    storeForPunches: store.forPunches ?? store,
    credentials: createCredentials(secretKey),
    vault,
    notary: await openNotary(store.db, secretKey),
    webhooks: createWebhooks(createAddressGuard(settings.allowPrivateTargets)),
    events: sharedEvents ?? events,
    files: filesOf(location, store.db),
    sso: settings.sso && (await import('./sso/provider.ts')).createIdentityProvider(settings.sso),
    holidayCalendars: async () => (await import('./platform/holiday-calendars.ts')).holidayCalendars,
    runTask: tasks.runTask,
    punchThread,
    backups,
    host: backups.host,
    now,
    newId: () => uuid(),
    dataEpoch: await loadDataEpoch(store, uuid()),
    settings: {
      publicUrl: settings.publicUrl ?? `http://${DEFAULT_HOST}:${DEFAULT_PORT}`,
      signUpOpen: settings.signUpOpen,
    },
    close: () => Promise.all([tasks.close(), punchThread?.close(), sharedEvents?.close()]).then(store.close),
  };
  await declareRestore(installation);
  return installation;
}
