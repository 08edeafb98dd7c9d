import { type Day, derive, type Leave, type Period, type Punch, periodHolding, type Shift } from '@timekeeping/rules';
import { headNameOf } from '@timekeeping/service';
import { parse } from 'csv-parse/sync';
import { digest } from '../digest.ts';
import { type EntryLine, type Manifest, windowAround } from '../format.ts';
import { CHECKED_COLUMNS, DAMAGED, linesOfDate } from '../timesheet-lines.ts';
import { type Company, ofKind, type Terms } from './company.ts';
import type { ChainedRecord, Ledger } from './ledger.ts';

type PunchFields = Pick<Punch, 'branchId' | 'type' | 'source' | 'geofenceResult'> &
  Partial<Pick<Punch, 'clockOffsetMs' | 'restart' | 'hasFix' | 'mocked' | 'afterRemoval'>> & {
    time: string;
    receivedAt: string;
    voidedBy?: string;
  };

const UNSAID = { clockOffsetMs: null, restart: false, hasFix: false, mocked: false, afterRemoval: false };

function daysOf(all: ChainedRecord[], { rulebook, importIds }: Terms, range: Period, now: number): Day[] {
  const records = all.filter(({ fields: { importId } }) => !importId || importIds.has(importId as string));
  const punches = ofKind<PunchFields>(records, 'punch').map((punch) => ({
    ...UNSAID,
    ...punch,
    deviceTime: Date.parse(punch.time),
    serverTime: Date.parse(punch.receivedAt),
    voided: Boolean(punch.voidedBy),
  }));
  const [shifts, leave] = [ofKind<Shift>(records, 'shift'), ofKind<Leave>(records, 'leave')];
  return derive({ punches, shifts, leave, rulebook, now }).days.filter(({ date }) => periodHolding([range], date));
}

/** Where the person's chain stood at a lock. */
function headAt(lock: Company['locks'][number], personId: string) {
  const [seq = 0, hash] = lock.heads?.[headNameOf(digest, lock.id, personId)]?.split(' ') ?? [];
  return { seq: Number(seq), hash };
}

/** A chain that ends early is whole in itself. Only what has signed its head can tell. */
export function lockHeadFaults({ locks }: Company, personId: string, chain: EntryLine[]): string[] {
  const hashAt = new Map(chain.map(({ seq, hash }) => [seq, hash]));
  return locks.flatMap((lock) => {
    const { seq, hash } = headAt(lock, personId);
    if (seq < (chain[0]?.seq ?? 1) || hashAt.get(seq) === hash) return [];
    const what = hashAt.has(seq) ? 'has been rewritten' : 'has been cut off';
    return `the chain up to entry ${seq}, which the lock of ${lock.from} to ${lock.to} signed, ${what}.`;
  });
}

/** The timesheet that follows from the chains alone. A locked date is counted from them as they stood at the lock. */
function recount(recordsAt: Ledger, company: Company, personId: string, pack: Manifest): string[][] {
  const now = Date.parse(pack.madeAt);
  const slots = new Map<string, { date: string; branchId: string; live?: Day; locked?: Day }>();
  function file(as: 'live' | 'locked', days: Day[]) {
    for (const day of days) {
      const { date, branchId } = day;
      slots.set(date + branchId, { ...slots.get(date + branchId), date, branchId, [as]: day });
    }
  }
  file('live', daysOf(recordsAt(windowAround(pack)), company.terms, pack, now));
  for (const lock of company.locks) {
    const days = daysOf(recordsAt(windowAround(lock), headAt(lock, personId).seq), lock.terms, lock, now);
    file(
      'locked',
      days.filter(({ date }) => periodHolding([pack], date)),
    );
  }
  return [...slots.values()].flatMap((slot) => {
    const timeZone = company.terms.rulebook.get(slot.branchId)?.timeZone ?? 'UTC';
    return linesOfDate(
      { ...slot, timeZone },
      slot.live,
      periodHolding(company.locks, slot.date) && { day: slot.locked },
    );
  });
}

const keyOf = (line: string[]) => `${line[0]} ${line[1]} ${line.at(-1)}`;
const nameOf = ([date, state]: string[]) => `the timesheet's line for ${date} (${state})`;

export function compareHours(
  timesheet: Uint8Array,
  recordsAt: Ledger,
  company: Company,
  personId: string,
  pack: Manifest,
) {
  const due = new Map(recount(recordsAt, company, personId, pack).map((line) => [keyOf(line), line]));
  const rows = parse<Record<string, string>>(timesheet, { bom: true, columns: true });
  const lines = rows.map((row) => CHECKED_COLUMNS.map((column) => row[column] ?? ''));

  const faults = lines.flatMap((line) => {
    if (line[1] === DAMAGED) return `the hours of ${line[0]} are damaged in the database, and cannot be read.`;
    const counted = due.get(keyOf(line));
    if (!counted) return `${nameOf(line)} does not follow from the chains.`;
    const column = line.findIndex((cell, index) => cell !== counted[index]);
    if (column < 0) return [];
    return `${nameOf(line)} gives ${CHECKED_COLUMNS[column]} as "${line[column]}", but the chain gives "${counted[column]}".`;
  });
  for (const line of lines) due.delete(keyOf(line));
  for (const line of due.values()) faults.push(`${nameOf(line)} is missing, though the chain has work on it.`);
  return { faults, days: lines.length };
}
