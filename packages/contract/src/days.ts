import {
  DATING_RULES,
  FINDING_FLAGS,
  type FindingKind,
  FLAGS,
  GEOFENCE_RESULTS,
  PAY_RULES,
  type PayRule,
  PUNCH_SOURCES,
  PUNCH_STATES,
} from '@timekeeping/rules';
import * as v from 'valibot';
import { InstantOut, PunchType } from './values.ts';
import { PremiumPiece, Warning, WarningKindName } from './working-time.ts';

export const Stint = v.object({
  inId: v.string(),
  start: InstantOut,
  end: v.nullable(InstantOut),
  deadline: InstantOut,
  breaks: v.array(v.object({ start: InstantOut, end: v.nullable(InstantOut), paid: v.boolean() })),
});

export const ShiftSpan = v.object({ id: v.string(), start: InstantOut, end: InstantOut, breakMin: v.number() });

export const Minutes = v.object({
  workedMin: v.number(),
  breakMin: v.number(),
  regularMin: v.number(),
  overtimeMin: v.number(),
  doubleTimeMin: v.number(),
  /** These three are part of `workedMin` already, and may overlap. */
  nightMin: v.number(),
  sundayMin: v.number(),
  holidayMin: v.number(),
});

export const DayFigures = v.object({
  date: v.string(),
  firstIn: v.nullable(InstantOut),
  lastOut: v.nullable(InstantOut),
  ...Minutes.entries,
  flags: v.array(v.picklist(FLAGS)),
  /** Working-time limits that the day passed. They never change its hours. */
  warnings: v.array(WarningKindName),
  /** Their figures, on a day that has any. */
  warningDetails: v.optional(v.array(Warning)),
});

export const DaySummary = v.object({
  ...DayFigures.entries,
  stints: v.array(Stint),
  shifts: v.array(ShiftSpan),
  /** On a day with a job. What they leave of `workedMin` was worked on none. */
  jobs: v.optional(
    v.array(v.object({ jobId: v.string(), minutes: v.number(), overtimeMin: v.number(), doubleTimeMin: v.number() })),
  ),
});

const PayPiece = v.object({
  start: InstantOut,
  end: InstantOut,
  minutes: v.number(),
  workday: v.string(),
  rule: v.picklist(Object.keys(PAY_RULES) as PayRule[]),
  afterMin: v.nullable(v.number()),
  /** Minutes at another branch counted towards the rule. */
  elsewhere: v.optional(v.boolean()),
});

/** A day's figures, with all that the calculation noted on its way to them. */
export const Workings = v.object({
  ...DaySummary.entries,
  pay: v.array(PayPiece),
  premiums: v.optional(v.array(PremiumPiece)),
  /** On a day with a job: the parts of each stint, in order. */
  jobParts: v.optional(
    v.array(
      v.object({
        inId: v.string(),
        jobId: v.nullable(v.string()),
        start: InstantOut,
        end: v.nullable(InstantOut),
        minutes: v.number(),
      }),
    ),
  ),
  /** One for each of `stints`: the rule that gave it this date, and its ends where rounding moved them. */
  bases: v.array(
    v.object({
      datedBy: v.picklist(DATING_RULES),
      roundedIn: v.optional(InstantOut),
      roundedOut: v.optional(InstantOut),
    }),
  ),
  /** `arrival` is null for a clock-in at another branch. */
  lateness: v.array(v.object({ shiftStart: InstantOut, due: InstantOut, arrival: v.nullable(InstantOut) })),
});

export const FindingKindName = v.picklist(Object.keys(FINDING_FLAGS) as FindingKind[]);

export const StoredPunch = v.object({
  id: v.string(),
  type: PunchType,
  deviceTime: InstantOut,
  serverTime: InstantOut,
  clockOffsetMs: v.nullable(v.number()),
  source: v.picklist(PUNCH_SOURCES),
  /** The name of whoever made it, where that was not the member. */
  madeBy: v.nullable(v.string()),
  kioskName: v.nullable(v.string()),
  state: v.picklist(PUNCH_STATES),
  voided: v.boolean(),
  restart: v.boolean(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  accuracyM: v.nullable(v.number()),
  /** It had coordinates, which are no longer kept. */
  locationErased: v.boolean(),
  mocked: v.boolean(),
  geofenceResult: v.picklist(GEOFENCE_RESULTS),
  note: v.nullable(v.string()),
  /** The correction that added it. */
  correctionId: v.nullable(v.string()),
  /** The correction that voided it. */
  voidedBy: v.nullable(v.string()),
});

export const Fence = v.object({ name: v.string(), lat: v.number(), lng: v.number(), radiusM: v.number() });

/** What changed on a locked `date` after the lock. It is paid with the period that holds `postedOn`. */
export const Adjustment = v.object({ date: v.string(), postedOn: v.string(), ...Minutes.entries });
