import type { Instant, LocalTime } from './time.ts';

/** The part of a policy that raises warnings. Null switches a rule off. */
export interface Limits {
  minRestMin: number | null;
  /** Past this much work, `breakOwedMin` of break are owed. */
  breakAfterMin: number | null;
  breakOwedMin: number;
  /** Past this much work, a further `secondBreakOwedMin` are owed. */
  secondBreakAfterMin: number | null;
  secondBreakOwedMin: number;
  /** A shorter pause does not count as a break. */
  breakPieceMin: number;
  /** Each owed break is taken whole, and begins by the time that it is owed. */
  mealBreaks: boolean;
  maxDayMin: number | null;
  maxWeekMin: number | null;
}

export const NO_LIMITS: Limits = {
  minRestMin: null,
  breakAfterMin: null,
  breakOwedMin: 30,
  secondBreakAfterMin: null,
  secondBreakOwedMin: 15,
  breakPieceMin: 15,
  mealBreaks: false,
  maxDayMin: null,
  maxWeekMin: null,
};

export const hasLimits = (limits: Limits): boolean =>
  (limits.minRestMin ?? limits.breakAfterMin ?? limits.secondBreakAfterMin ?? limits.maxDayMin ?? limits.maxWeekMin) !==
  null;

export const WARNING_KINDS = ['short_rest', 'short_break', 'late_break', 'long_day', 'long_week'] as const;
export type WarningKind = (typeof WARNING_KINDS)[number];

export const isWarning = (kind: string): kind is WarningKind => WARNING_KINDS.includes(kind as WarningKind);

export interface Warning {
  kind: WarningKind;
  /** The rest, break or work that was measured. Null where it would tell of hours at another branch. */
  minutes: number | null;
  limitMin: number;
  /** For a short break: the work past which it was owed. */
  afterMin?: number;
}

/** A warning, with the instant at which its limit was passed. */
export interface Breach extends Warning {
  minutes: number;
  at: Instant;
}

/** The hours that count as night. A null start means that none do. */
export interface NightHours {
  nightStart: LocalTime | null;
  nightEnd: LocalTime;
}

export const PREMIUMS = { night: 'nightMin', sunday: 'sundayMin', holiday: 'holidayMin' } as const;
export type PremiumKind = keyof typeof PREMIUMS;

/** A run of paid time that earns a premium. Runs of different kinds may overlap. */
export interface PremiumPiece {
  kind: PremiumKind;
  start: Instant;
  end: Instant;
  minutes: number;
}
