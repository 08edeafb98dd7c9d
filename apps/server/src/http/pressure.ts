import { type Inputs, problems } from '@timekeeping/contract';
import { type Outage, outageOf } from '@timekeeping/service';
import type { FastifyBaseLogger } from 'fastify';

const outageProblem = problems({
  BUSY: [503, 'The server is very busy. Try again in a moment.'],
  DATABASE_DOWN: [503, 'The server cannot reach its database. Try again in a moment.'],
  STORAGE_FULL: [503, 'The server’s disk is full or failing, so nothing can be saved. Tell whoever runs it.'],
});
const RETRY_AFTER_SEC: Record<Outage, number> = { BUSY: 5, DATABASE_DOWN: 5, STORAGE_FULL: 30 };
/** One line says as much as thousands. */
const LOG_EVERY_MS = 10_000;
/** Longer than a phone waits between its tries. */
const FULL_TOLD_FOR_MS = 3 * 60_000;

type Operation = { [Family in keyof Inputs]: `${Family}.${keyof Inputs[Family] & string}` }[keyof Inputs];

/** A device needs a fresh token before it can send its punches. */
const PUNCHES: Operation[] = ['punches.upload', 'crew.punch', 'kiosks.upload', 'accounts.refresh'];
const LONG_READS: Operation[] = [
  'status.list',
  'members.list',
  'schedules.week',
  'periods.timesheets',
  'policies.preview',
  'privacy.download',
  'reports.summary',
  'reports.summaryFile',
  'reports.overtime',
  'reports.overtimeFile',
  'exports.timesheet',
  'audit.listFile',
  'audit.report',
  'audit.reportFile',
];
/** How much of the backlog may be taken before an operation is refused. Any other has half. */
const SHARES = new Map<string, number>([
  ...PUNCHES.map((operation) => [operation, 1] as const),
  ...LONG_READS.map((operation) => [operation, 1 / 4] as const),
]);

export const isForPunches = (operation: string) => SHARES.get(operation) === 1;

export type Pressure = ReturnType<typeof createPressure>;

/**
 * Answers 503 when the server cannot keep up, or cannot use its database. It counts requests and reads no clock, so a
 * slow moment alone refuses nobody.
 */
export function createPressure(maxBacklog: number, log: FastifyBaseLogger) {
  const loggedAt = new Map<Outage, number>();
  const sinceLogged = (outage: Outage) => performance.now() - (loggedAt.get(outage) ?? -Infinity);
  let backlog = 0;
  let finished = 0;

  // A read of SQLite is over before the next request is looked at, so those of one turn of the loop count together.
  function release() {
    backlog -= finished;
    finished = 0;
  }

  function refusal(outage: Outage, err?: unknown) {
    if (sinceLogged(outage) >= LOG_EVERY_MS) {
      loggedAt.set(outage, performance.now());
      log.error({ err, outage, backlog }, 'Requests are being refused with 503');
    }
    return outageProblem(outage, { data: { retryAfterSec: RETRY_AFTER_SEC[outage] } });
  }

  /** The 503 for an error that is an outage. */
  function refusalFor(error: unknown) {
    const outage = outageOf(error);
    return outage && refusal(outage, error);
  }

  return {
    refusalFor,
    wasJustFull: () => sinceLogged('STORAGE_FULL') < FULL_TOLD_FOR_MS,
    async admit<Result>(operation: string, run: () => Promise<Result>): Promise<Result> {
      if (backlog >= maxBacklog * (SHARES.get(operation) ?? 1 / 2)) throw refusal('BUSY');
      backlog++;
      try {
        return await run();
      } catch (error) {
        throw refusalFor(error) ?? error;
      } finally {
        if (finished++ === 0) setImmediate(release);
      }
    },
  };
}
