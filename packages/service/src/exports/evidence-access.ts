import { exportProblem } from '@timekeeping/contract';
import { type Standing, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import type { ExportRow } from './tables.ts';

/** A pack holds each person's records at every branch, with notes and places, which is more than any other file. */
export const mayPackOthers = ({ role, auditor, apiKeyId }: Standing): boolean =>
  !apiKeyId && (auditor ? auditor.branchId === null : role === 'admin');

/** Also for someone who has left: that is when most disputes begin. */
const ownSeatIn = ({ memberships, apiKeyId }: Viewer, companyId: string) =>
  memberships.find((seat) => !apiKeyId && seat.companyId === companyId && (seat.active || seat.removedAt !== null));

export const isOwnPack = (viewer: Viewer, { companyId, personId }: ExportRow): boolean =>
  personId !== null && ownSeatIn(viewer, companyId)?.personId === personId;

/** The person whose own pack is asked for, or undefined for a pack of others. */
export function packOwnerOf(
  viewer: Viewer,
  {
    companyId,
    own,
    branchId,
    teamId,
  }: { companyId: string; own?: boolean; branchId?: string | null; teamId?: string | null },
) {
  const seat = ownSeatIn(viewer, companyId);
  const isAdmin = viewer.memberships.some(
    (each) => each.companyId === companyId && each.active && each.role === 'admin',
  );
  const isAuditor = viewer.grants?.some((grant) => grant.companyId === companyId);
  if (seat && (own || !(isAdmin || isAuditor || branchId || teamId))) return { companyId, personId: seat.personId };
  if (!mayPackOthers(standingIn(viewer, companyId)) || own) throw exportProblem('PACK_NOT_PERMITTED');
  return undefined;
}
