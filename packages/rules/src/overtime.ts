import { type EpochDay, firstDayOfWeek } from './dates.ts';
import type { PayRule, Policy } from './model.ts';
import type { Placement } from './stint-day.ts';

const SEVENTH_DAY_DOUBLE_AFTER_MIN = 480;

export interface Run {
  rule: PayRule;
  afterMin: number | null;
  minutes: number;
}

const add = (counts: Map<EpochDay, number>, day: EpochDay, minutes: number) =>
  counts.set(day, (counts.get(day) ?? 0) + minutes);

/** One person's minutes so far, at every branch. Feed it paid time in the order in which it was worked. */
export class OvertimeCounters {
  private readonly paid = new Map<EpochDay, number>();
  /** By workday: the minutes that no daily rule lifted, whether or not a weekly rule then did. */
  private readonly straight = new Map<EpochDay, number>();
  /** By the week's first day. Kept apart so that weeks with different starts never depend on each other. */
  private readonly weeklyOvertime = new Map<EpochDay, number>();
  private readonly branches = new Map<EpochDay, Set<string>>();

  /** Counts as many of the minutes as fall under one rule, and tells whether another branch's minutes led up to it. */
  take(minutes: number, workday: EpochDay, { policy, branchId }: Placement): Run & { elsewhere: boolean } {
    const week = firstDayOfWeek(workday, policy.weekStart);
    const run = this.nextRun(minutes, workday, week, policy);
    add(this.paid, workday, run.minutes);
    if (run.rule === 'regular' || run.rule === 'weekly_overtime') add(this.straight, workday, run.minutes);
    if (run.rule === 'weekly_overtime') add(this.weeklyOvertime, week, run.minutes);
    this.branches.set(workday, (this.branches.get(workday) ?? new Set<string>()).add(branchId));
    const since = run.rule.startsWith('daily') ? workday : week;
    const elsewhere = run.rule !== 'regular' && this.workedElsewhere(branchId, since, workday);
    return { rule: run.rule, afterMin: run.afterMin, minutes: run.minutes, elsewhere };
  }

  private workedElsewhere(branchId: string, from: EpochDay, to: EpochDay): boolean {
    for (let day = from; day <= to; day++) {
      for (const other of this.branches.get(day) ?? []) if (other !== branchId) return true;
    }
    return false;
  }

  private nextRun(available: number, workday: EpochDay, week: EpochDay, policy: Policy): Run {
    const paid = this.paid.get(workday) ?? 0;
    const seventh = policy.seventhDay && this.isSeventhDay(workday, week);
    const regular = policy.weeklyOvertimeAfterMin === null ? 0 : this.regularIn(week);
    // The first threshold that has been reached names the rule. Those above it limit how long the rule lasts.
    const ladder: [PayRule, number | null, number][] = [
      ['daily_double_time', policy.doubleTimeAfterMin, paid],
      ['seventh_day_double_time', seventh ? SEVENTH_DAY_DOUBLE_AFTER_MIN : null, paid],
      ['seventh_day', seventh ? 0 : null, paid],
      ['daily_overtime', policy.dailyOvertimeAfterMin, paid],
      ['weekly_overtime', policy.weeklyOvertimeAfterMin, regular],
    ];
    let minutes = available;
    for (const [rule, afterMin, counted] of ladder) {
      if (afterMin === null) continue;
      if (counted >= afterMin) return { rule, afterMin: rule === 'seventh_day' ? null : afterMin, minutes };
      minutes = Math.min(minutes, afterMin - counted);
    }
    return { rule: 'regular', afterMin: null, minutes };
  }

  private isSeventhDay(workday: EpochDay, week: EpochDay): boolean {
    let day = week;
    while (day < workday && this.paid.has(day)) day++;
    return day === week + 6;
  }

  private regularIn(week: EpochDay): number {
    let straight = 0;
    for (let day = week; day < week + 7; day++) straight += this.straight.get(day) ?? 0;
    return straight - (this.weeklyOvertime.get(week) ?? 0);
  }
}
