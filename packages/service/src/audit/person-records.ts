import { fromJson } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { ERASED } from '../privacy/inventory.ts';
import { isoTime, onDateOf, personal, type RecordChange } from './records.ts';

// Each function words a row for the chain when it is written, and again for a pack, where the two are compared.

type At<Row> = Row & { branchId: string };
type Punch = Database['punches'];
type Details = Database['punch_details'];
type Correction = Database['corrections'];

export const punchChange = (
  { id, deviceTime }: Pick<Punch, 'id' | 'deviceTime'>,
  fields: Record<string, unknown>,
): RecordChange => ({ kind: 'punch', id, ...onDateOf(deviceTime), fields });

export const punchRecord = (
  row: At<Pick<Punch, 'id' | 'deviceTime'> & Partial<Punch>>,
  details?: Omit<Details, 'punchId' | 'companyId' | 'noteEditedAt'>,
) =>
  punchChange(row, {
    branchId: row.branchId,
    type: row.type,
    time: isoTime(row.deviceTime),
    receivedAt: isoTime(row.serverTime ?? 0),
    clockOffsetMs: row.clockOffsetMs ?? undefined,
    source: row.source,
    madeBy: row.madeBy,
    kioskId: row.kioskId ?? undefined,
    correctionId: row.correctionId ?? undefined,
    importId: row.importId ?? undefined,
    geofenceResult: row.geofenceResult,
    restart: row.restart ? true : undefined,
    hasFix: row.hasFix ? true : undefined,
    mocked: row.mocked ? true : undefined,
    afterRemoval: row.afterRemoval ? true : undefined,
    // Erasure empties the row of details and never deletes it.
    hasDetails: details && true,
    place: details && personal(placeIn(details), details.placeSalt),
    note: details && personal(details.note, details.noteSalt),
  });

const placeIn = ({ lat, lng, accuracyM }: Pick<Details, 'lat' | 'lng' | 'accuracyM'>) =>
  lat === null && lng === null ? null : { lat, lng, accuracyM };

const decisionIn = (row: Correction) => ({
  status: row.status,
  decidedBy: row.decidedBy ?? undefined,
  decidedAt: row.decidedAt === null ? undefined : isoTime(row.decidedAt),
  effectMin: row.effectMin ?? undefined,
  comment: personal(row.comment, row.commentSalt),
});

/** Only the decision, so that a request which was tampered with while it waited is not vouched for anew. */
export const decisionRecord = (row: Correction): RecordChange => ({
  kind: 'correction',
  id: row.id,
  from: row.date,
  to: row.date,
  fields: decisionIn(row),
});

export function correctionRecord(row: At<Correction>): RecordChange {
  const { voids, adds } = fromJson(row.change);
  const readable = (punch: { time: number }) => ({ ...punch, time: isoTime(punch.time) });
  const fields = {
    branchId: row.branchId,
    date: row.date,
    voids: voids.map(readable),
    adds: adds.map(readable),
    reason: personal(row.reason === ERASED && !row.reasonSalt ? null : row.reason, row.reasonSalt),
    requestedBy: row.requestedBy,
    requestedAt: isoTime(row.requestedAt),
    ...decisionIn(row),
  };
  return { ...decisionRecord(row), fields };
}

export function switchRecord({ id, at, jobId, chosenAt, madeBy }: Database['job_switches']): RecordChange {
  const fields = { time: isoTime(at), jobId, chosenAt: isoTime(chosenAt), madeBy };
  return { kind: 'switch', id, ...onDateOf(at), fields };
}

export function shiftRecord(
  row: At<Pick<Database['shifts'], 'id' | 'date' | 'startLocal' | 'endLocal' | 'breakMin' | 'importId'>>,
): RecordChange {
  const { id, branchId, date, startLocal, endLocal, breakMin } = row;
  const fields = { branchId, date, startLocal, endLocal, breakMin, importId: row.importId ?? undefined };
  return { kind: 'shift', id, from: date, to: date, fields };
}

type LeaveDay = Pick<Database['leave_days'], 'date' | 'part' | 'minutes'>;

export const leaveKey = ({ date, part }: Omit<LeaveDay, 'minutes'>) =>
  ({ kind: 'leave', id: `${date}/${part}`, from: date, to: date }) as const;

/** Without its type, which can tell of an illness. */
export function leaveRecord(row: At<LeaveDay>): RecordChange {
  const { branchId, date, part, minutes } = row;
  return { ...leaveKey(row), fields: { branchId, date, part, minutes } };
}

export function approvalRecord(row: At<Database['timesheet_signatures']>): RecordChange {
  const { branchId, from, to, side, status, signedBy } = row;
  const word = { status, totals: fromJson(row.totals), signedBy, signedAt: isoTime(row.signedAt) };
  // A later word replaces the whole of an earlier one, so a missing comment is spelled out.
  const fields = { branchId, side, ...word, comment: personal(row.comment, row.commentSalt) ?? null };
  return { kind: 'approval', id: `${from}/${to}/${side}/${branchId}`, from, to, fields };
}

/** It bears on the locked day that changed, and on the date with which that was paid. */
export function adjustmentRecord(row: At<Database['paid_adjustments']>): RecordChange {
  const { lockId, membershipId, branchId, date, postedOn } = row;
  const fields = { lockId, branchId, minutes: fromJson(row.minutes) };
  return { kind: 'adjustment', id: `${date}/${lockId}/${membershipId}`, from: date, to: postedOn, fields };
}
