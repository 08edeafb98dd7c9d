import { MINUTE } from '@timekeeping/rules';
import { forgetExpiredCredentials } from './accounts/housekeeping.ts';
import { catchUpDays } from './days/catch-up.ts';
import { forgetSentRecords } from './erp/log.ts';
import { forgetOldExports, runQueuedExports } from './exports/jobs.ts';
import { extendHolidays } from './holidays/change.ts';
import { forgetOldDrafts, runDueImports } from './imports/jobs.ts';
import { forgetOldNotifications } from './notifications/jobs.ts';
import type { Service } from './ports.ts';
import { eraseOldCoordinates } from './privacy/coordinates.ts';
import { compactWhenQuiet, finishErasures, purgeErasedPeople } from './privacy/jobs.ts';

export interface Job {
  everyMs: number;
  /** Does what is due. What is due is rows, so a run is safe after a restart and on several servers at once. */
  run(service: Service): Promise<void>;
}

export const JOBS = {
  days: { everyMs: 1000, run: catchUpDays },
  exports: { everyMs: 5000, run: runQueuedExports },
  imports: { everyMs: 5000, run: runDueImports },
  oldImportFiles: { everyMs: 5 * MINUTE, run: forgetOldDrafts },
  sentErpRecords: { everyMs: 10 * MINUTE, run: forgetSentRecords },
  oldExports: { everyMs: 10 * MINUTE, run: forgetOldExports },
  expiredCredentials: { everyMs: 10 * MINUTE, run: forgetExpiredCredentials },
  oldNotifications: { everyMs: 10 * MINUTE, run: forgetOldNotifications },
  erasures: { everyMs: 10_000, run: finishErasures },
  compaction: { everyMs: 5 * MINUTE, run: compactWhenQuiet },
  purges: { everyMs: 60 * MINUTE, run: purgeErasedPeople },
  oldCoordinates: { everyMs: 10 * MINUTE, run: eraseOldCoordinates },
  holidays: { everyMs: 60 * MINUTE, run: extendHolidays },
} satisfies Record<string, Job>;
