import type { ChainHead } from '@timekeeping/contract';
import { judgeGeofence } from '@timekeeping/rules';
import { audit, saltFor } from '../audit/audit.ts';
import { punchRecord } from '../audit/person-records.ts';
import { branchRulesOf } from '../companies/rules.ts';
import { bit } from '../db/columns.ts';
import { columnsOf, prepared, preparedChange } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';
import type { Tx } from '../write.ts';
import type { PunchTables } from './tables.ts';

type Row = PunchTables['punches'];
type Details = PunchTables['punch_details'];

export interface NewPunch extends Pick<Row, 'id' | 'type' | 'deviceTime' | 'source' | 'madeBy'> {
  serverTime?: number;
  clockOffsetMs?: number | null;
  correctionId?: string;
  kioskId?: string;
  restart?: boolean | null;
  afterRemoval?: boolean;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  mocked?: boolean | null;
  note?: string | null;
}

const insertPunch = preparedChange((db, row: Row) =>
  db
    .insertInto('punches')
    .values({
      ...columnsOf(row, 'id', 'companyId', 'personId', 'membershipId', 'type', 'deviceTime', 'serverTime'),
      ...columnsOf(row, 'clockOffsetMs', 'source', 'madeBy', 'correctionId', 'restart', 'afterRemoval'),
      ...columnsOf(row, 'hasFix', 'mocked', 'geofenceResult', 'kioskId'),
    })
    .onConflict((conflict) => conflict.column('id').doNothing()),
);

const insertDetails = prepared((db, row: Omit<Details, 'noteEditedAt'>) =>
  db
    .insertInto('punch_details')
    .values(columnsOf(row, 'punchId', 'companyId', 'lat', 'lng', 'accuracyM', 'note', 'placeSalt', 'noteSalt')),
);

/**
 * Adds every punch, whatever its source, and returns its place on the chain, or null where the id is already taken. The
 * caller has locked the person and calls `rederive` afterwards.
 */
export async function storePunch(
  tx: Tx,
  member: MemberKeys & { branchId: string },
  punch: NewPunch,
): Promise<ChainHead | null> {
  const { companyId, personId, membershipId } = member;
  const { id, type, deviceTime, source, madeBy, lat = null, lng = null, accuracyM = null } = punch;
  const fix = lat === null || lng === null ? null : { lat, lng };
  const row: Row = {
    id,
    companyId,
    personId,
    membershipId,
    type,
    deviceTime,
    serverTime: punch.serverTime ?? tx.now,
    clockOffsetMs: punch.clockOffsetMs ?? null,
    source,
    madeBy,
    correctionId: punch.correctionId ?? null,
    kioskId: punch.kioskId ?? null,
    restart: bit(punch.restart),
    afterRemoval: bit(punch.afterRemoval),
    hasFix: bit(fix !== null),
    mocked: bit(punch.mocked),
    geofenceResult: fix ? judgeGeofence(fix, (await branchRulesOf(tx.db, member)).fences) : 'none',
  };
  if (!(await insertPunch(tx.db, row))) return null;

  const note = punch.note || null;
  const salts = { placeSalt: saltFor(tx, fix), noteSalt: saltFor(tx, note) };
  const details = fix || note ? { punchId: id, companyId, lat, lng, accuracyM, note, ...salts } : undefined;
  if (details) await insertDetails(tx.db, details);
  const by = { companyId, personId: madeBy };
  const records = [punchRecord({ ...row, branchId: member.branchId }, details)];
  return audit(tx, {
    by,
    action: 'punch.recorded',
    subjectId: id,
    personId,
    data: { type, deviceTime, source },
    records,
  });
}
