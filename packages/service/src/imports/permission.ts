import { type ImportKind, problem } from '@timekeeping/contract';
import { roleOver } from '@timekeeping/rules';
import { type Standing, standingIn } from '../access/standing.ts';
import { loadViewer, type Viewer } from '../access/viewer.ts';
import { mayCorrect } from '../corrections/permission.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import type { RequestContext } from '../ports.ts';
import type { ImportRow } from './tables.ts';

export const lowestRoleFor = (kind: unknown) => (kind === 'members' ? 'admin' : 'team_lead');

/** For the HTTP layer, which must not take in 50 MB from someone whose upload would be refused. */
export async function refuseIfNoImporter({ service, sessionId }: RequestContext, companyId: string, kind: unknown) {
  standingIn(await loadViewer(service.store.db, sessionId), companyId.toLowerCase(), lowestRoleFor(kind));
}

/** Shifts have the scope of schedules, and punches that of corrections. */
export async function mayImportFor(db: Db, standing: Standing, kind: ImportKind, member: Member): Promise<boolean> {
  const role = roleOver(standing.seats, member);
  if (kind !== 'punches') return role !== null;
  return mayCorrect(db, { standing, member, role, own: member.personId === standing.personId });
}

export const DRAFT_STATUSES = ['reading', 'previewed'] as const;
export const isDraft = ({ status }: ImportRow) => status === 'reading' || status === 'previewed';

/** An import is for whoever made it and, once it has started, for admins. */
export const maySee = (standing: Standing, job: ImportRow) =>
  job.requestedBy === standing.personId || (standing.role === 'admin' && !isDraft(job));

export async function reachImport(db: Db, viewer: Viewer, id: string) {
  const job = await db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
  const standing = job && standingIn(viewer, job.companyId, lowestRoleFor(job.kind));
  if (!job || !standing || !maySee(standing, job)) throw problem('NOT_FOUND');
  return { job, standing };
}
