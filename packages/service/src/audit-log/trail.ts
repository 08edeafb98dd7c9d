import {
  AUDIT_ACTIONS,
  AUDIT_KINDS,
  type AuditAction,
  type AuditKind,
  type AuditLine,
  auditProblem,
  problem,
} from '@timekeeping/contract';
import { scopeOf } from '@timekeeping/rules';
import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import { UNNAMED_LEAVE } from '../access/withhold.ts';
import type { Db } from '../db/database.ts';
import { describe } from './describe.ts';
import { type Key, type Lines, mergeLines, newestFirst, walkChain } from './page.ts';
import { type Dates, spanOf } from './span.ts';

export interface TrailFilter extends Dates {
  standing: Standing;
  kind?: AuditKind;
  actorId?: string;
  personId?: string;
}

/** What those with a part of the company see of others. Sign-in, contracts and erasure are for the person and admins. */
const FOR_MANAGERS = /^(punch|correction|finding|shift|leave|timesheet|member)\.|^import\.(added|withdrawn)$/;

const actionsOf = (kind?: AuditKind): AuditAction[] =>
  kind ? AUDIT_ACTIONS[kind] : AUDIT_KINDS.flatMap((each) => (each === 'punches' ? [] : AUDIT_ACTIONS[each]));

/** Which lines the caller may read, and which of their entries. */
async function readableBy(db: Db, { standing, kind, actorId, personId }: TrailFilter) {
  const { companyId } = standing;
  const actions = actionsOf(kind);
  const everyone = standing.auditor ? standing.auditor.branchId === null : scopeOf(standing.seats).everyone;
  if (everyone && !personId) {
    const actor = db.selectFrom('people').select('id');
    if (actorId && !(await actor.where((eb) => eb.and({ id: actorId, companyId })).executeTakeFirst())) {
      throw problem('NOT_FOUND');
    }
    const lines: Lines = { column: actorId ? 'actorId' : 'companyId', owners: [actorId ?? companyId], actions };
    return { lines: [lines], maySee: () => true };
  }

  const inScope = membersInScope(db, standing);
  const members = await (personId ? inScope.where('memberships.personId', '=', personId) : inScope).execute();
  if (personId && members.length === 0) throw problem('NOT_FOUND');
  const people = [...new Set(members.map((member) => member.personId))];
  const seats = new Set<string | null>(members.map(({ membershipId }) => membershipId));
  const isOpen = (chainId: string) => everyone || chainId === standing.personId;
  const lines: Lines[] = [
    { column: 'chainId', owners: people.filter(isOpen), actions },
    {
      column: 'chainId',
      owners: people.filter((id) => !isOpen(id)),
      actions: actions.filter((action) => FOR_MANAGERS.test(action)),
    },
  ];
  // A chain is a person's, and they may also work at a branch that this manager has nothing to do with.
  return { lines, maySee: (entry: AuditLine) => isOpen(entry.chainId) || seats.has(entry.membershipId) };
}

/** An auditor's answers lose fields by their names, which does not reach these, nor a file. */
function inSight(entry: AuditLine, { auditor, seesCoordinates, seesPayrollDetails }: Standing): AuditLine {
  const values = entry.values.filter(({ field }) => seesCoordinates || field !== 'centre');
  if (!auditor || !entry.action.startsWith('leave.')) return { ...entry, values };
  return {
    ...entry,
    subject: seesPayrollDetails ? entry.subject : UNNAMED_LEAVE.typeName,
    reason: null,
    comment: null,
  };
}

/** Checks the filter, and returns a reader of its pages. A page can be short, or empty, and still have a `next`. */
export async function openTrail(db: Db, filter: TrailFilter) {
  const { companyId, standing, kind, actorId } = filter;
  const personId = filter.personId === 'me' ? standing.personId : filter.personId;
  if (kind === 'punches' && !personId) throw auditProblem('PUNCHES_NEED_PERSON');
  const { since, until, timeZone } = await spanOf(db, filter);
  const { lines, maySee } = await readableBy(db, { ...filter, personId });
  const end: Key = { at: until, chainId: '', seq: 0 };

  async function readPage(size: number, after: Key | null) {
    const before = after && newestFirst(end, after) < 0 ? after : end;
    const window = { since, before, actorId, size: size + 1 };
    const rows = await (kind === 'punches' && personId
      ? walkChain(db, personId, AUDIT_ACTIONS.punches, window, until)
      : mergeLines(db, lines, window));
    const page = rows.slice(0, size);
    const entries = await describe(db, { companyId, timeZone }, page);
    return {
      entries: entries.filter(maySee).map((entry) => inSight(entry, standing)),
      next: (rows.length > size && page.at(-1)) || null,
    };
  }
  return { readPage, timeZone };
}
