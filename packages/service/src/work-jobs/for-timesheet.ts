import type { Instant } from '@timekeeping/rules';
import { prepared } from '../db/prepared.ts';

export const selectJobSwitches = prepared((db, p: { personId: string; since: Instant }) =>
  db
    .selectFrom('job_switches')
    .select(['id', 'at', 'jobId', 'chosenAt'])
    .where('personId', '=', p.personId)
    .where('at', '>=', p.since),
);
