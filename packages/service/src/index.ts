export { firstRunLink } from './accounts/links.ts';
export { recoveryLink } from './accounts/passwords.ts';
export { loadDataEpoch, settledValue } from './accounts/server-state.ts';
export { SESSION_IDLE_LIFETIME } from './accounts/sessions.ts';
export { scopesOpening } from './api-keys/scopes.ts';
export * from './audit/index.ts';
export { createBell } from './bell.ts';
export { TILE_ORIGINS } from './companies/map-tiles.ts';
export { rederive } from './days/rederive.ts';
export { chunksOf } from './db/chunks.ts';
export type { Database, Db } from './db/database.ts';
export { type Outage, outageOf } from './db/outages.ts';
export { createPostgresStore } from './db/postgres-store.ts';
export { type SqliteConnection, sqliteDialect } from './db/sqlite-dialect.ts';
export { createSqliteStore } from './db/sqlite-store.ts';
export type { Store } from './db/store.ts';
export type { Attempt, Webhooks } from './erp/port.ts';
export { createErpSender } from './erp/sender.ts';
export { createEventBus, type EventBus, type ServiceEvent } from './events.ts';
export * from './exports/index.ts';
export { liveDay } from './history/read-days.ts';
export type { HolidayCalendars } from './holidays/port.ts';
export { refuseIfNoImporter } from './imports/permission.ts';
export type { AtLine, ImportReader, ImportRows, LineProblem, Reading } from './imports/reader.ts';
export { JOBS, type Job } from './jobs.ts';
export { type Member, selectMembers } from './members/member.ts';
export { MIGRATIONS, migrate } from './migrations/migrate.ts';
export type { Couriers, Message, Outcome } from './notifications/couriers.ts';
export { notificationJobs } from './notifications/jobs.ts';
export { settledVapidKeys } from './notifications/vapid.ts';
export { resetAfterRestore } from './operator/after-restore.ts';
export { backupJob, backupJobName, type MadeBackup } from './operator/backup-job.ts';
export type { Host } from './operator/host.ts';
export { layerPolicies, type PolicyChange } from './policies/layers.ts';
export type {
  Credentials,
  Files,
  RequestContext,
  Service,
  Vault,
} from './ports.ts';
export { peopleDueForPurge } from './privacy/requests.ts';
export { type PunchOrder, type Recorded, recordPunches } from './punches/record.ts';
export { storePunch } from './punches/store.ts';
export { router } from './router.ts';
export { changeShifts } from './shifts/change.ts';
export type { IdentityProvider } from './sso/provider.ts';
export { receiveSsoAnswer, SSO_CALLBACK_PATH } from './sso/round-trip.ts';
export { TASKS, type TaskName, type TaskRunner } from './tasks.ts';
export { type Tx, write } from './write.ts';
