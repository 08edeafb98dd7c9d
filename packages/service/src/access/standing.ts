import { problem } from '@timekeeping/contract';
import { highestRole, type Role, rankOf, type Seat } from '@timekeeping/rules';
import type { Viewer } from './viewer.ts';

/** Who the caller is in one company. */
export interface Standing {
  companyId: string;
  personId: string;
  seats: Seat[];
  role: Role;
  /** Set where an API key acts in this person's name. */
  apiKeyId?: string;
}

/** Every operation on a company starts here. To a stranger, the company does not exist. */
export function standingIn(viewer: Viewer, companyId: string, atLeast: Role = 'employee'): Standing {
  const seats = viewer.memberships.filter((membership) => membership.active && membership.companyId === companyId);
  const [first] = seats;
  if (!first) throw problem('NOT_FOUND');
  const role = highestRole(seats);
  if (rankOf(role) < rankOf(atLeast)) throw problem('NOT_PERMITTED');
  return { companyId, personId: first.personId, seats, role, apiKeyId: viewer.apiKeyId };
}

export function allStandings(viewer: Viewer): Standing[] {
  const companyIds = new Set(viewer.memberships.filter(({ active }) => active).map(({ companyId }) => companyId));
  return [...companyIds].map((companyId) => standingIn(viewer, companyId));
}
