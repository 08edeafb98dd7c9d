import type { EpochDay } from './dates.ts';
import type { Instant, Lateness, PayPiece, StintBasis } from './model.ts';
import type { PlannedShift } from './schedule.ts';
import { compareText } from './sorted.ts';
import type { JudgedPunch, Place, PlacedStint } from './stint-day.ts';
import type { JobPart } from './work-jobs.ts';
import type { Warning } from './working-time.ts';

/** One date at one branch while it is being worked out. Each rule fills in its part. */
export interface DaySheet extends Place {
  stints: PlacedStint[];
  /** Stints at other branches that were worked for one of this day's shifts. */
  guests: PlacedStint[];
  shifts: PlannedShift[];
  punches: JudgedPunch[];
  paidMs: number;
  pay: PayPiece[];
  bases: StintBasis[];
  jobParts?: JobPart[];
  lateness: Lateness[];
  warnings: { punchId: string; warning: Warning }[];
  /** From when the person is absent, unless a stint turns up. */
  absentAt: Instant | null;
  /** The latest day whose figures or flags can depend on this day's punches, weekly rules aside. */
  reach: EpochDay;
  resumeAt: Instant | null;
}

export class DaySheets {
  private readonly byDay = new Map<EpochDay, DaySheet[]>();
  private readonly sheets: DaySheet[] = [];

  at({ branchId, day }: Place): DaySheet {
    const sameDay = this.byDay.get(day) ?? [];
    for (const sheet of sameDay) if (sheet.branchId === branchId) return sheet;
    const sheet: DaySheet = {
      branchId,
      day,
      stints: [],
      guests: [],
      shifts: [],
      punches: [],
      paidMs: 0,
      pay: [],
      bases: [],
      lateness: [],
      warnings: [],
      absentAt: null,
      reach: day,
      resumeAt: null,
    };
    if (sameDay.push(sheet) === 1) this.byDay.set(day, sameDay);
    this.sheets.push(sheet);
    return sheet;
  }

  /** By date and then branch. */
  all(): readonly DaySheet[] {
    return this.sheets.sort((a, b) => a.day - b.day || compareText(a.branchId, b.branchId));
  }
}
