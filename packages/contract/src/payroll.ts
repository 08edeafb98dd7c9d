import { type Minutes, PREMIUMS } from '@timekeeping/rules';
import * as v from 'valibot';
import { text } from './values.ts';

/**
 * Every file takes its hour columns from here, in this order. A `paid` kind has a pay code, and no minute is in two of
 * them. A file with no fixed columns leaves out an `optional` kind where nobody has any.
 */
export const HOUR_KINDS = {
  workedMin: { heading: 'Worked', paid: false, optional: false },
  breakMin: { heading: 'Breaks', paid: false, optional: false },
  regularMin: { heading: 'Regular', paid: true, optional: false },
  overtimeMin: { heading: 'Overtime', paid: true, optional: false },
  doubleTimeMin: { heading: 'Double time', paid: true, optional: true },
  nightMin: { heading: 'Night', paid: false, optional: true },
  sundayMin: { heading: 'Sunday', paid: false, optional: true },
  holidayMin: { heading: 'Holiday', paid: false, optional: true },
} as const satisfies Record<keyof Minutes, { heading: string; paid: boolean; optional: boolean }>;

export type HourKind = keyof typeof HOUR_KINDS;
export type PaidKind = { [Kind in HourKind]: (typeof HOUR_KINDS)[Kind]['paid'] extends true ? Kind : never }[HourKind];

export const ALL_KINDS = Object.keys(HOUR_KINDS) as HourKind[];
export const PAID_KINDS = ALL_KINDS.filter((kind): kind is PaidKind => HOUR_KINDS[kind].paid);
/** These hours are among the paid kinds' already, so their pay codes are for the supplement alone. */
export const PREMIUM_KINDS = Object.values(PREMIUMS);
export const CODED_KINDS = [...PAID_KINDS, ...PREMIUM_KINDS];

const IDENTITY_FIELDS = ['employeeNumber', 'payrollId', 'name', 'email'] as const;
/** With `payCode` and `hours`, a person has a line for each paid kind of hours. */
export const SUMMARY_FIELDS = [...IDENTITY_FIELDS, 'branches', 'from', 'to', ...ALL_KINDS, 'payCode', 'hours'] as const;
export type SummaryField = (typeof SUMMARY_FIELDS)[number];
export const MAX_SUMMARY_COLUMNS = 30;

/** A CSV would have to alter a code that starts like a formula, and it would then match nothing. */
export const isPlainCode = (code: string): boolean => !/^[=+\-@]/.test(code);

const Code = v.pipe(text(40), v.check(isPlainCode, 'Start with a letter or a digit'));

const SummaryColumn = v.object({
  field: v.picklist(SUMMARY_FIELDS, 'Choose what the column holds'),
  heading: v.pipe(text(60), v.nonEmpty('Enter a heading')),
});
type SummaryColumn = v.InferOutput<typeof SummaryColumn>;

export const hasColumn = (columns: SummaryColumn[], ...fields: SummaryField[]): boolean =>
  columns.some(({ field }) => fields.includes(field));

/** A blank code is one that is not set. */
export const PayrollSettings = v.object({
  columns: v.pipe(
    v.array(SummaryColumn),
    v.maxLength(MAX_SUMMARY_COLUMNS, `Use at most ${MAX_SUMMARY_COLUMNS} columns`),
    v.check((columns) => hasColumn(columns, ...IDENTITY_FIELDS), 'Add a column that says who the person is'),
    v.check((columns) => hasColumn(columns, ...ALL_KINDS, 'hours'), 'Add a column of hours'),
    v.check(
      (columns) => hasColumn(columns, 'payCode') === hasColumn(columns, 'hours'),
      'Use the pay code and its hours together',
    ),
    v.check(
      (columns) => !(hasColumn(columns, 'hours') && hasColumn(columns, ...ALL_KINDS)),
      'With a line for each pay code, other columns of hours would count twice. Remove them',
    ),
  ),
  payCodes: v.object(v.entriesFromList(CODED_KINDS, v.optional(Code, ''))),
  adpCompanyCode: v.pipe(text(40), v.toUpperCase(), v.regex(/^(\w{2,3})?$/, 'Use 2 or 3 letters or digits')),
  paychexClientId: Code,
});
export type PayrollSettings = v.InferOutput<typeof PayrollSettings>;

export const DEFAULT_PAYROLL_SETTINGS: PayrollSettings = v.parse(PayrollSettings, {
  columns: [
    { field: 'employeeNumber', heading: 'Employee number' },
    { field: 'name', heading: 'Name' },
    { field: 'email', heading: 'E-mail' },
    ...(['workedMin', ...CODED_KINDS] as const).map((field) => ({ field, heading: HOUR_KINDS[field].heading })),
  ],
  payCodes: {},
  adpCompanyCode: '',
  paychexClientId: '',
});
