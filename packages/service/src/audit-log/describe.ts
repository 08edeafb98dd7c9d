import type { AuditLine } from '@timekeeping/contract';
import { isLocalDate } from '@timekeeping/rules';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { ALWAYS } from '../policies/layers.ts';
import type { Stored } from './page.ts';
import { namesOf, type Related, relatedTo, subjectOf } from './related.ts';
import { type Data, dataOf, idsIn, policyDifference, stateBefore, valuesOf } from './values.ts';

type Details = Partial<AuditLine>;

const textOf = (value: unknown) => (typeof value === 'string' ? value : null);
const dateOf = (value: unknown) => (typeof value === 'string' && value !== ALWAYS && isLocalDate(value) ? value : null);
const onDay = (date: string | null) => ({ from: date, to: date });

/** Null for a request that its maker settled in the same step, since the next entry says it all. */
function ofCorrection({ action, subjectId }: Stored, { corrections }: Related): Details | null {
  const row = corrections.get(subjectId);
  if (!row) return {};
  const atOnce = row.status === 'approved' && row.decidedBy === row.requestedBy && row.decidedAt === row.requestedAt;
  const { membershipId, reason, comment, effectMin } = row;
  const request = { membershipId, reason, change: fromJson(row.change), ...onDay(row.date) };
  if (action === 'correction.requested') return atOnce ? null : request;
  if (action !== 'correction.approved') return { ...request, comment };
  const direct = row.requestedBy === row.personId ? null : 'corrected';
  return { ...request, comment, effectMin, variant: row.decidedBy === row.personId ? 'selfDeclared' : direct };
}

function ofLeave(entry: Stored, { leave, leaveTypes }: Related): Details | null {
  const row = leave.get(entry.subjectId);
  if (!row) return {};
  const { membershipId, from, to, note, comment } = row;
  const about = { membershipId, subject: leaveTypes.get(row.typeId)?.name ?? null };
  if (entry.action === 'leave.cancelled' || entry.action === 'leave.moved') return about;
  const entered = row.requestedBy !== row.personId;
  if (entry.action === 'leave.requested') return entered ? null : { ...about, reason: note };
  return { ...about, from, to, reason: note, comment, variant: entered ? 'leaveEntered' : null };
}

function detailsOf(entry: Stored, data: Data, related: Related): Details | null {
  const { action, subjectId } = entry;
  switch (subjectOf(entry)) {
    case 'correction':
      return ofCorrection(entry, related);
    case 'leave':
      return ofLeave(entry, related);
    case 'punch': {
      const row = related.punches.get(subjectId);
      if (!row) return {};
      const variant = data.source === 'self' || data.source === 'kiosk' ? 'ownPunch' : null;
      return {
        variant,
        membershipId: row.membershipId,
        punch: { type: row.type, time: row.deviceTime },
        ...onDay(row.date),
      };
    }
    case 'finding': {
      const membershipId = related.findings.get(subjectId)?.membershipId ?? null;
      return { membershipId, values: [{ field: 'finding', after: textOf(data.kind) }] };
    }
    case 'timesheet':
      return { membershipId: subjectId, values: [{ field: 'workedMin', after: Object(data.totals).workedMin }] };
    case 'member':
      return { membershipId: subjectId };
    case 'period':
      return { reason: action === 'period.reopened' ? (related.locks.get(subjectId)?.reason ?? null) : null };
    default:
      return {};
  }
}

function variantOf({ action, actorId, personId }: Stored, earlier: Data | undefined): AuditLine['variant'] {
  if (action === 'shift.added') return earlier ? 'shiftEdited' : null;
  if (action !== 'member.placed') return null;
  if (actorId === personId && earlier?.status !== 'active') return 'joined';
  return earlier ? 'memberChanged' : null;
}

/** Editing a shift removes it and adds it again under its id, in one step. */
const stepOf = ({ subjectId, at }: Stored) => `${subjectId} ${at}`;

/** Accepting a day's finding writes an entry for each punch that has it. */
const repeatsAcceptance = (entry: Stored, other?: Stored) =>
  entry.action === 'finding.accepted' &&
  (['action', 'chainId', 'actorId', 'at', 'data'] as const).every((field) => entry[field] === other?.[field]);

/** Joins a page's entries to what they are about, as things are now. */
export async function describe(db: Db, company: { companyId: string; timeZone: string }, page: Stored[]) {
  const { companyId } = company;
  const stepsOf = (action: Stored['action']) =>
    new Map(page.filter((entry) => entry.action === action).map((entry) => [stepOf(entry), entry]));
  const [added, removed] = [stepsOf('shift.added'), stepsOf('shift.removed')];
  const states = [];
  for (const [index, entry] of page.entries()) {
    if (repeatsAcceptance(entry, page[index - 1])) continue;
    if (entry.action === 'shift.removed' && added.has(stepOf(entry))) continue;
    const replaced = entry.action === 'shift.added' && removed.get(stepOf(entry));
    states.push({ entry, data: dataOf(entry), earlier: replaced ? dataOf(replaced) : await stateBefore(db, entry) });
  }

  const related = await relatedTo(db, companyId, page);
  const ids = states.flatMap(({ entry: { actorId, personId, subjectId }, data, earlier }) =>
    [actorId, personId, subjectId].concat(idsIn(data).map(textOf), idsIn(earlier).map(textOf)),
  );
  const names = await namesOf(db, companyId, ids);
  const personOf = (personId: string | null) => (personId ? { personId, name: names.get(personId) ?? '' } : null);

  const lines: AuditLine[] = [];
  for (const { entry, data, earlier } of states) {
    const details = detailsOf(entry, data, related);
    if (!details) continue;
    const { chainId, seq, at, action, subjectId, personId } = entry;
    const membershipId = details.membershipId ?? textOf(data.membershipId);
    const seat = related.seats.get(membershipId ?? '');
    const values = valuesOf(data, earlier, names);
    lines.push({
      ...{ chainId, seq, at, action, membershipId, values },
      variant: variantOf(entry, earlier),
      actor: personOf(entry.actorId),
      byApiKey: 'apiKeyId' in data,
      person: personOf(personId),
      subject: personId ? null : textOf(data.name ?? names.get(subjectId) ?? earlier?.name),
      from: dateOf(data.from ?? data.date ?? data.effectiveFrom),
      to: dateOf(data.to ?? data.date),
      timeZone: seat ? related.rules.get(seat.branchId).timeZone : company.timeZone,
      policy: action === 'policy.changed' ? await policyDifference(db, companyId, subjectId) : null,
      ...{ punch: null, change: null, effectMin: null, reason: null, comment: null },
      ...details,
    });
  }
  return lines;
}
