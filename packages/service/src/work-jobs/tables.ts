import type { Instant, JobSwitch } from '@timekeeping/rules';

export interface WorkJobTables {
  work_jobs: {
    id: string;
    companyId: string;
    name: string;
    code: string | null;
    /** Where it is offered; null for everywhere. A job at a site has that site's branch. */
    branchId: string | null;
    siteId: string | null;
    archivedAt: Instant | null;
  };
  /** Only ever added to. `madeBy` is a person's id. */
  job_switches: JobSwitch & { companyId: string; personId: string; madeBy: string };
}
