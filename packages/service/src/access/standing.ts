import { problem } from '@timekeeping/contract';
import { highestRole, type Role, rankOf, type Seat } from '@timekeeping/rules';
import type { Viewer } from './viewer.ts';
import type { Sight } from './withhold.ts';

/** Who the caller is in one company. */
export interface Standing extends Sight {
  companyId: string;
  personId: string;
  seats: Seat[];
  role: Role;
  /** Set where an API key acts in this person's name. */
  apiKeyId?: string;
  /** Set for an auditor, who has no seats and the lowest role, and reads one branch or, with null, all of them. */
  auditor?: { branchId: string | null };
}

/** In whose name a change is made. */
export type Actor = Pick<Standing, 'companyId' | 'personId' | 'apiKeyId'>;

/** No role is asked of an auditor: the gate knows which operations are open to them. */
function auditorsStanding(viewer: Viewer, companyId: string): Standing {
  const grant = viewer.enterAsAuditor?.(companyId);
  if (!grant) throw problem('NOT_FOUND');
  const { personId, branchId, seesCoordinates, seesPayrollDetails } = grant;
  return {
    companyId,
    personId,
    seats: [],
    role: 'employee',
    auditor: { branchId },
    seesCoordinates,
    seesPayrollDetails,
  };
}

/** False only for an auditor of another branch. A member's scope is in their seats. */
export const seesBranch = ({ auditor }: Standing, branchId: string): boolean =>
  !auditor?.branchId || auditor.branchId === branchId;

/** Every operation on a company starts here. To a stranger, the company does not exist. */
export function standingIn(viewer: Viewer, companyId: string, atLeast: Role = 'employee'): Standing {
  const seats = viewer.memberships.filter((membership) => membership.active && membership.companyId === companyId);
  const [first] = seats;
  if (!first) return auditorsStanding(viewer, companyId);
  const role = highestRole(seats);
  if (rankOf(role) < rankOf(atLeast)) throw problem('NOT_PERMITTED');
  const { personId } = first;
  return {
    companyId,
    personId,
    seats,
    role,
    apiKeyId: viewer.apiKeyId,
    seesCoordinates: true,
    seesPayrollDetails: true,
  };
}

export function allStandings(viewer: Viewer): Standing[] {
  const companyIds = new Set(viewer.memberships.filter(({ active }) => active).map(({ companyId }) => companyId));
  return [...companyIds].map((companyId) => standingIn(viewer, companyId));
}
