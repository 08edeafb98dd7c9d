import { problem } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import type { Viewer } from '../access/viewer.ts';
import type { Db } from '../db/database.ts';
import { findMember } from '../members/member.ts';

/** As `reachMember`, but someone who has left the company still reads their own days. They have no `reach`. */
export async function readerOf(db: Db, viewer: Viewer, membershipId: string) {
  const seat = viewer.memberships.find((own) => own.membershipId === membershipId);
  const employed = viewer.memberships.some(({ active, companyId }) => active && companyId === seat?.companyId);
  if (!seat?.removedAt || employed || viewer.apiKeyId) {
    const reach = await reachMember(db, viewer, membershipId);
    return { member: reach.member, reach };
  }
  const member = await findMember(db, membershipId);
  if (!member) throw problem('NOT_FOUND');
  return { member, reach: null };
}
