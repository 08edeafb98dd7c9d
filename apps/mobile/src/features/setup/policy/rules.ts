import type { LocalDate, Policy } from '@timekeeping/rules';
import type { Company } from '@/data/company';
import type { PolicyChange } from '@/data/policy';

export type Rule = keyof Policy;

export const RULE_GROUPS = [
  { group: 'overtime', rules: ['dailyOvertimeAfterMin', 'weeklyOvertimeAfterMin', 'doubleTimeAfterMin', 'seventhDay'] },
  { group: 'counting', rules: ['weekStart', 'workdayStart', 'paidBreakUpToMin', 'roundToMin'] },
  {
    group: 'limits',
    rules: [
      'minRestMin',
      'breakAfterMin',
      'breakOwedMin',
      'secondBreakAfterMin',
      'secondBreakOwedMin',
      'breakPieceMin',
      'mealBreaks',
      'maxDayMin',
      'maxWeekMin',
    ],
  },
  { group: 'premiums', rules: ['nightStart', 'nightEnd'] },
  { group: 'attendance', rules: ['graceMin', 'missingPunchHour', 'longStintMin'] },
] as const satisfies { group: string; rules: Rule[] }[];

const RULES: Rule[] = RULE_GROUPS.flatMap(({ rules }) => rules);

/** The rules that mean nothing while all of those beside them are off. */
const DETAILS_OF: Partial<Record<Rule, Rule[]>> = {
  breakOwedMin: ['breakAfterMin'],
  secondBreakOwedMin: ['secondBreakAfterMin'],
  breakPieceMin: ['breakAfterMin', 'secondBreakAfterMin'],
  mealBreaks: ['breakAfterMin', 'secondBreakAfterMin'],
  nightEnd: ['nightStart'],
};

export const inEffect = (rules: readonly Rule[], policy: Partial<Policy>) =>
  rules.filter((rule) => DETAILS_OF[rule]?.some((main) => policy[main] !== null) ?? true);

/** Whose policy: one branch's, or with no `branchId` the company's. */
export interface Owner {
  companyId: string;
  branchId?: string;
  name: string;
  timeZone: string;
}

export const rulesIn = (fields: Partial<Policy>) => RULES.filter((rule) => fields[rule] !== undefined);

export const only = (fields: Partial<Policy>, rules: readonly Rule[]): Partial<Policy> =>
  Object.fromEntries(rules.map((rule) => [rule, fields[rule]]));

/** An unchanged field is left out, or a branch would stop following the company in it. */
export const changedFrom = (base: Policy, edits: Partial<Policy>) =>
  only(
    edits,
    rulesIn(edits).filter((rule) => edits[rule] !== base[rule]),
  );

/** The rules that a branch has set for itself by a date. */
export const ownRules = (changes: readonly PolicyChange[], branchId: string, date: LocalDate) =>
  changes
    .filter((change) => change.branchId === branchId && (change.effectiveFrom ?? '') <= date)
    .reduce<Rule[]>(
      (own, { fields, inherit }) => [...own.filter((rule) => !inherit.includes(rule)), ...rulesIn(fields)],
      [],
    );

/** The branches at which some of a company's change has no effect. */
export const branchesKeeping = (
  { branches }: Company,
  changes: readonly PolicyChange[],
  fields: Partial<Policy>,
  date: LocalDate,
) => branches.filter(({ id }) => ownRules(changes, id, date).some((rule) => rule in fields));
