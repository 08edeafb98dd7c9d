import { type Derivation, derive, type Punch, type Timesheet } from '@timekeeping/rules';

interface Outcome extends Derivation {
  punches: readonly Punch[];
}

const workedMin = ({ days }: Derivation) => days.reduce((sum, day) => sum + day.workedMin, 0);
const runningAt = ({ status }: Derivation) => (status.state === 'off' ? undefined : status.open?.branchId);

/**
 * What a change does to a person's worked time, over all their days and branches, locked or not. A day does not
 * count the stretch that is still running, so a stint that runs on through the change is measured up to `clockOut`: else
 * moving its start would seem to cost nothing.
 */
export function effectOf(timesheet: Timesheet, before: Outcome, after: Outcome, clockOut: Omit<Punch, 'branchId'>) {
  const [wasAt, isAt] = [runningAt(before), runningAt(after)];
  if (!wasAt || !isAt) return workedMin(after) - workedMin(before);
  const closed = ({ punches }: Outcome, branchId: string) =>
    workedMin(derive({ ...timesheet, punches: [...punches, { ...clockOut, branchId }] }));
  return closed(after, isAt) - closed(before, wasAt);
}
