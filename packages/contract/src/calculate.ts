import { DEFAULT_POLICY, derive, GEOFENCE_RESULTS, LEAVE_PARTS, PUNCH_SOURCES, type Punch } from '@timekeeping/rules';
import * as v from 'valibot';
import { DayFigures } from './days.ts';
import { PolicyFields } from './policies.ts';
import { ShiftFields } from './shifts.ts';
import { InstantIn, Latitude, LocalDate, Longitude, PunchType, TimeZone } from './values.ts';

const Switch = v.nullish(v.boolean(), false);

const JobPunch = v.object({
  type: PunchType,
  deviceTime: InstantIn,
  serverTime: v.nullish(InstantIn, null),
  clockOffsetMs: v.nullish(v.number(), null),
  source: v.nullish(v.picklist(PUNCH_SOURCES), 'self'),
  restart: Switch,
  voided: Switch,
  mocked: Switch,
  lat: v.nullish(Latitude),
  lng: v.nullish(Longitude),
  geofenceResult: v.nullish(v.picklist(GEOFENCE_RESULTS), 'none'),
});

/** One person's timesheet at one branch. Strict, because a misspelt name would change the hours without a word. */
export const CalculationJob = v.strictObject(
  {
    timeZone: TimeZone,
    now: InstantIn,
    policy: v.nullish(v.strictObject(PolicyFields.entries, unknownField('a policy')), {}),
    shifts: v.nullish(v.array(ShiftFields), []),
    leave: v.nullish(v.array(v.object({ date: LocalDate, part: v.nullish(v.picklist(LEAVE_PARTS), 'whole') })), []),
    punches: v.array(JobPunch),
  },
  unknownField('a job'),
);
export type CalculationJob = v.InferOutput<typeof CalculationJob>;

const CalculationResult = v.object({ days: v.array(DayFigures) });

function unknownField(owner: string) {
  return (issue: v.StrictObjectIssue) => (issue.expected === 'never' ? `Not a field of ${owner}` : issue.message);
}

const BRANCH_ID = 'branch';

function punchOf({ lat, lng, ...fields }: CalculationJob['punches'][number], index: number): Punch {
  // A file that leaves locations out says nothing about them. Only null says that there was no fix.
  const hasFix = lat !== null && lng !== null;
  return { id: `${index}`, branchId: BRANCH_ID, hasFix, afterRemoval: false, ...fields };
}

export function calculate({ timeZone, now, policy, shifts, leave, punches }: CalculationJob) {
  const policies = [{ effectiveFrom: '1970-01-01', policy: { ...DEFAULT_POLICY, ...policy } }];
  const { days } = derive({
    punches: punches.map(punchOf),
    shifts: shifts.map((shift, index) => ({ id: `${index}`, branchId: BRANCH_ID, ...shift })),
    leave: leave.map((day) => ({ branchId: BRANCH_ID, ...day })),
    rulebook: new Map([[BRANCH_ID, { timeZone, policies }]]),
    now,
  });
  return v.parse(CalculationResult, { days });
}
