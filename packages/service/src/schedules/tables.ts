import type { Instant } from '@timekeeping/rules';

export interface ScheduleTables {
  calendar_links: { personId: string; companyId: string; tokenHash: string; createdAt: Instant };
}
