import type { BranchRules, LocalDate, Policy, Rulebook } from './model.ts';
import { NO_LIMITS } from './working-time.ts';

export const DEFAULT_POLICY: Policy = {
  graceMin: 5,
  missingPunchHour: 23,
  dailyOvertimeAfterMin: 480,
  weeklyOvertimeAfterMin: null,
  doubleTimeAfterMin: null,
  seventhDay: false,
  weekStart: 'monday',
  workdayStart: null,
  paidBreakUpToMin: 0,
  roundToMin: 0,
  longStintMin: 960,
  ...NO_LIMITS,
  nightStart: '22:00',
  nightEnd: '06:00',
};

export function policyOn({ policies }: BranchRules, date: LocalDate): Policy {
  let current = policies[0]?.policy ?? DEFAULT_POLICY;
  for (const { effectiveFrom, policy } of policies) {
    if (effectiveFrom <= date) current = policy;
  }
  return current;
}

export function rulesOf(rulebook: Rulebook, branchId: string): BranchRules {
  const rules = rulebook.get(branchId);
  if (!rules) throw new Error(`The rulebook has no branch ${branchId}`);
  return rules;
}
