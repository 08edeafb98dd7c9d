import { PRESET_NAMES, ROUNDING_STEPS, WEEKDAYS } from '@timekeeping/rules';
import * as v from 'valibot';
import { route } from './route.ts';
import { Done, Id, InCompany, LocalDate, LocalTime, wholeNumber } from './values.ts';
import { Limits } from './working-time.ts';

export const Preset = v.picklist(PRESET_NAMES, `Use one of ${PRESET_NAMES.join(', ')}`);

export const Policy = v.object({
  graceMin: wholeNumber(0, 60),
  missingPunchHour: wholeNumber(0, 23),
  dailyOvertimeAfterMin: v.nullable(wholeNumber(0, 1440)),
  weeklyOvertimeAfterMin: v.nullable(wholeNumber(0, 10_080)),
  doubleTimeAfterMin: v.nullable(wholeNumber(0, 1440)),
  seventhDay: v.boolean(),
  weekStart: v.picklist(WEEKDAYS, 'Use a weekday in lower case'),
  workdayStart: v.nullable(LocalTime),
  paidBreakUpToMin: wholeNumber(0, 240),
  roundToMin: v.picklist(ROUNDING_STEPS, `Use one of ${ROUNDING_STEPS.join(', ')}`),
  longStintMin: wholeNumber(60, 2880),
  ...Limits.entries,
  nightStart: v.nullable(LocalTime),
  nightEnd: LocalTime,
});

export const PolicyFields = v.partial(Policy);

const Rules = v.array(v.keyof(Policy, 'Not a policy field'));

/** Strict, because a misspelt field would otherwise leave wages under the old rule without a word. */
export const PolicyChange = v.strictObject(
  {
    ...InCompany,
    ...PolicyFields.entries,
    effectiveFrom: v.nullish(LocalDate),
    branchId: v.nullish(Id),
    /** The fields in which the branch gives up its own value, and follows the company again. */
    inherit: v.optional(Rules, []),
  },
  'Not a policy field',
);

const MonthFigures = v.object({
  regularMin: v.number(),
  overtimeMin: v.number(),
  doubleTimeMin: v.number(),
  lateDays: v.number(),
});

export const policies = {
  change: route('PUT', '/companies/{companyId}/policy', 'Change the named policy fields from a date on')
    .input(PolicyChange)
    .output(Done),
  preview: route('POST', '/companies/{companyId}/policy/preview', 'What a change would have done to last month')
    .input(v.omit(PolicyChange, ['effectiveFrom', 'inherit']))
    .output(
      v.object({
        from: v.string(),
        to: v.string(),
        /** Those with a day in that month, by name. Their figures cover all their branches, as overtime does. */
        people: v.array(
          v.object({ personId: v.string(), name: v.string(), before: MonthFigures, after: MonthFigures }),
        ),
      }),
    ),
  get: route(
    'GET',
    '/companies/{companyId}/policy',
    'The policy in force on a date, today by default, and every dated change',
  )
    .input(v.object({ ...InCompany, branchId: v.optional(Id), date: v.optional(LocalDate) }))
    .output(
      v.object({
        policy: Policy,
        changes: v.array(
          v.object({
            branchId: v.nullable(v.string()),
            /** Null for the policy that the company or branch was created with. */
            effectiveFrom: v.nullable(v.string()),
            fields: PolicyFields,
            inherit: Rules,
          }),
        ),
      }),
    ),
};
