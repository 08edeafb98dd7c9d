import type { MEMBERSHIP_STATUSES } from '@timekeeping/contract';
import type { Instant, Role } from '@timekeeping/rules';

export interface MemberTables {
  /** One worker in one company, with or without an account. */
  people: {
    id: string;
    companyId: string;
    userId: string | null;
    name: string;
    email: string | null;
    /** Name and e-mail without case or accents, for searching and sorting. */
    searchKey: string;
    /** The company's own number for the person, unique within it. */
    employeeNumber: string | null;
    /** The person's key at the payroll provider. */
    payrollId: string | null;
  };
  /** A person's place at one branch. */
  memberships: {
    id: string;
    companyId: string;
    personId: string;
    branchId: string;
    teamId: string | null;
    role: Role;
    status: (typeof MEMBERSHIP_STATUSES)[number];
    removedAt: Instant | null;
  };
  invites: { membershipId: string; companyId: string; tokenHash: string; expiresAt: Instant };
}

/** The keys that every record of a member carries. */
export interface MemberKeys {
  companyId: string;
  personId: string;
  membershipId: string;
}
