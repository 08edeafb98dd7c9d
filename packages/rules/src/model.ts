import type { Instant, LocalDate, LocalTime } from './time.ts';
import type { JobMinutes, JobPart, JobSwitch } from './work-jobs.ts';
import type { Limits, NightHours, PremiumPiece, Warning, WarningKind } from './working-time.ts';

export type { Instant, LocalDate, LocalTime };

export const PUNCH_TYPES = ['in', 'break_start', 'break_end', 'out'] as const;
export type PunchType = (typeof PUNCH_TYPES)[number];

/** `self` and `crew` are swiped on the spot, by the member or their lead, so they are expected to carry a fix and a true clock. */
export const PUNCH_SOURCES = ['self', 'kiosk', 'crew', 'correction', 'import'] as const;
export type PunchSource = (typeof PUNCH_SOURCES)[number];

export const PUNCH_STATES = ['counted', 'ignored', 'held', 'voided'] as const;
export type PunchState = (typeof PUNCH_STATES)[number];

export const WORK_STATES = ['off', 'on_shift', 'on_break'] as const;
export type WorkState = (typeof WORK_STATES)[number];

export const GEOFENCE_RESULTS = ['inside', 'outside', 'none'] as const;
export type GeofenceResult = (typeof GEOFENCE_RESULTS)[number];

export interface Punch {
  id: string;
  branchId: string;
  type: PunchType;
  deviceTime: Instant;
  /** When it reached the server; null while it has not. */
  serverTime: Instant | null;
  /** The device's clock less the server's at upload; null where the device did not say. */
  clockOffsetMs: number | null;
  source: PunchSource;
  /** The person said "I forgot to clock out". */
  restart: boolean;
  voided: boolean;
  hasFix: boolean;
  mocked: boolean;
  geofenceResult: GeofenceResult;
  /** Made while a member, but uploaded after being removed. */
  afterRemoval: boolean;
}

export interface Shift {
  id: string;
  branchId: string;
  date: LocalDate;
  startLocal: LocalTime;
  endLocal: LocalTime;
  breakMin: number;
}

export const LEAVE_PARTS = ['whole', 'first_half', 'second_half'] as const;
export type LeavePart = (typeof LEAVE_PARTS)[number];

/** One date of approved leave. Its kind and its minutes are no part of a day, so they never count toward overtime. */
export interface Leave {
  branchId: string;
  date: LocalDate;
  part: LeavePart;
}

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const ROUNDING_STEPS = [0, 5, 6, 10, 15] as const;

export interface Policy extends Limits, NightHours {
  graceMin: number;
  missingPunchHour: number;
  dailyOvertimeAfterMin: number | null;
  weeklyOvertimeAfterMin: number | null;
  doubleTimeAfterMin: number | null;
  seventhDay: boolean;
  weekStart: Weekday;
  workdayStart: LocalTime | null;
  paidBreakUpToMin: number;
  roundToMin: (typeof ROUNDING_STEPS)[number];
  longStintMin: number;
}

/** A branch's zone and its policies, oldest first. The first policy also holds for all earlier dates. */
export interface BranchRules {
  timeZone: string;
  policies: readonly { effectiveFrom: LocalDate; policy: Policy }[];
  /** Its public holidays, each with its name. */
  holidays?: ReadonlyMap<LocalDate, string>;
}

/** The rules of every branch of one company, by branch id. */
export type Rulebook = ReadonlyMap<string, BranchRules>;

/** One person's records in one company, in any order. */
export interface Timesheet {
  punches: readonly Punch[];
  shifts: readonly Shift[];
  leave?: readonly Leave[];
  jobSwitches?: readonly JobSwitch[];
  rulebook: Rulebook;
  now: Instant;
}

export const FLAGS = [
  'late',
  'absent',
  'missing_punch',
  'needs_review',
  'long_stint',
  'clock_review',
  'corrected',
  'outside_geofence',
  'no_location',
  'mock_location',
] as const;
export type Flag = (typeof FLAGS)[number];

/** Each reason for a manager to look at a day, and the flag that it raises. */
export const FINDING_FLAGS = {
  missing_punch: 'missing_punch',
  held_punch: 'needs_review',
  long_break: 'needs_review',
  short_gap: 'needs_review',
  long_stint: 'long_stint',
  wrong_clock: 'clock_review',
  late_upload: 'clock_review',
  outside_geofence: 'outside_geofence',
  no_location: 'no_location',
  mock_location: 'mock_location',
  after_correction: null,
  after_removal: null,
  short_rest: null,
  short_break: null,
  late_break: null,
  long_day: null,
  long_week: null,
} as const satisfies Record<string, Flag | null>;
export type FindingKind = keyof typeof FINDING_FLAGS;

/** A kind and a punch name a finding for good, so accepting one never covers evidence that arrives later. */
export interface Finding {
  kind: FindingKind;
  punchId: string;
}

export interface Break {
  start: Instant;
  end: Instant | null;
  paid: boolean;
}

export interface Stint {
  inId: string;
  start: Instant;
  end: Instant | null;
  /** When an unclosed stint becomes a missing punch. */
  deadline: Instant;
  breaks: Break[];
}

export interface ShiftSpan {
  id: string;
  start: Instant;
  end: Instant;
  breakMin: number;
}

export const PAY_RULES = {
  regular: 'regularMin',
  daily_overtime: 'overtimeMin',
  weekly_overtime: 'overtimeMin',
  seventh_day: 'overtimeMin',
  daily_double_time: 'doubleTimeMin',
  seventh_day_double_time: 'doubleTimeMin',
} as const;
export type PayRule = keyof typeof PAY_RULES;

/** A run of paid minutes under one rule. A day's figures are the sums of its pieces, so they explain the figures. */
export interface PayPiece {
  start: Instant;
  end: Instant;
  minutes: number;
  workday: LocalDate;
  rule: PayRule;
  /** The threshold that the rule passed, where it has one. */
  afterMin: number | null;
  /** Set where minutes at another branch counted towards the rule. */
  elsewhere?: true;
}

export const DATING_RULES = ['shift', 'continued', 'clock_in'] as const;
export type DatingRule = (typeof DATING_RULES)[number];

/** What the rules made of one stint. The rounded ends are there only where rounding moved them. */
export interface StintBasis {
  datedBy: DatingRule;
  roundedIn?: Instant;
  roundedOut?: Instant;
}

export interface Lateness {
  shiftStart: Instant;
  /** The start plus grace. */
  due: Instant;
  /** Null for a clock-in at another branch, which this branch's day does not show. */
  arrival: Instant | null;
}

export interface Minutes {
  workedMin: number;
  breakMin: number;
  regularMin: number;
  overtimeMin: number;
  doubleTimeMin: number;
  /** These three are part of `workedMin` already, and may overlap. */
  nightMin: number;
  sundayMin: number;
  holidayMin: number;
}

/** One date at one branch. Plain data with a fixed key order, so equal days have equal JSON. */
export interface Day extends Minutes {
  branchId: string;
  date: LocalDate;
  firstIn: Instant | null;
  lastOut: Instant | null;
  flags: Flag[];
  warnings: WarningKind[];
  stints: Stint[];
  shifts: ShiftSpan[];
  pay: PayPiece[];
  /** One for each of `stints`, in their order. */
  bases: StintBasis[];
  lateness: Lateness[];
  /** Every punch shown under this day, in counting order. Each punch is under exactly one day. */
  punches: { id: string; type: PunchType; at: Instant; state: PunchState }[];
  findings: Finding[];
  /** An instant from which deriving can start with no earlier punches, and give every later day as before. */
  resumeAt: Instant | null;
  /** Most days have neither of these, and leave them out. */
  warningDetails?: Warning[];
  premiums?: PremiumPiece[];
  /** Only on a day with a job. What `jobs` leaves of `workedMin` was worked on none. */
  jobs?: JobMinutes[];
  jobParts?: JobPart[];
}

export interface Status {
  state: WorkState;
  /** The stint that the last counted punch left open, and where it is shown. */
  open: { branchId: string; date: LocalDate; stint: Stint } | null;
}

export interface Derivation {
  /** Each date with a stint, a punch or a flag, by date and then branch. */
  days: Day[];
  status: Status;
  onLeave: boolean;
  /** The first instant after `now` at which the passing of time alone changes a day, or `onLeave`. */
  nextChangeAt: Instant | null;
}
