import type { GeofenceResult, Instant, PunchSource, PunchType } from '@timekeeping/rules';
import type { Bit } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface PunchTables {
  /** Only ever added to. */
  punches: MemberKeys & {
    id: string;
    type: PunchType;
    deviceTime: Instant;
    serverTime: Instant;
    clockOffsetMs: number | null;
    source: PunchSource;
    /** A person's id. */
    madeBy: string;
    kioskId?: string | null;
    correctionId: string | null;
    /** It counts only while that import is published: see `PUNCH_COUNTS`. */
    importId?: string | null;
    restart: Bit;
    hasFix: Bit;
    mocked: Bit;
    geofenceResult: GeofenceResult;
    afterRemoval: Bit;
  };
  /** The personal part of a punch, which can be erased without changing any hours. */
  punch_details: {
    punchId: string;
    companyId: string;
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    note: string | null;
    noteEditedAt: Instant | null;
    placeSalt: string | null;
    noteSalt: string | null;
  };
  punch_voids: { punchId: string; companyId: string; correctionId: string };
}
