import type { MAP_PROVIDERS } from '@timekeeping/contract';
import type { Instant, LocalDate, Policy } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';

interface Named {
  id: string;
  companyId: string;
  name: string;
}

export interface CompanyTables {
  companies: {
    id: string;
    name: string;
    timeZone: string;
    mapProvider: (typeof MAP_PROVIDERS)[number];
    mapboxToken: string | null;
    /** New with each change to branches, sites, policies or locks, so that no server uses an outdated copy of them. */
    rulesVersion: string;
    createdBy: string;
    createdAt: Instant;
  };
  branches: Named & {
    timeZone: string;
    geofenceLat: number | null;
    geofenceLng: number | null;
    geofenceRadiusM: number | null;
  };
  sites: Named & { branchId: string; lat: number; lng: number; radiusM: number };
  departments: Named;
  teams: Named & { branchId: string; departmentId: string };
  policy_changes: {
    id: string;
    companyId: string;
    branchId: string | null;
    effectiveFrom: LocalDate;
    fields: Json<Partial<Policy>>;
    inherit: Json<(keyof Policy)[]>;
  };
}
