import { addDays, type LocalDate, weekdayOf } from '@timekeeping/rules';
import type { BulkOutcome, Week } from '@/data/schedule';
import { ClearDialog } from './ClearDialog';
import { CopyDialog } from './CopyDialog';
import { FillDialog, type Pattern } from './FillDialog';
import { OutcomeDialog } from './OutcomeDialog';
import { type Slot, timesOf, usualTimes } from './plan';
import { ShiftDialog } from './ShiftDialog';

export type Task =
  | { kind: 'shift'; slot: Slot }
  | { kind: 'fill'; given?: Partial<Pattern> }
  | { kind: 'copy' | 'clear' }
  | { kind: 'outcome'; outcome: BulkOutcome };

interface ScheduleDialogsProps {
  task: Task;
  /** As it was shown when the task began, so that no refresh changes an open form. */
  week: Week;
  today: LocalDate;
  onNext: (task: Task | null) => void;
}

const REPEAT_FOR_DAYS = 27;

export function ScheduleDialogs({ task, week, today, onNext }: ScheduleDialogsProps) {
  const onClose = () => onNext(null);
  const onDone = (outcome: BulkOutcome) => onNext({ kind: 'outcome', outcome });
  switch (task.kind) {
    case 'shift': {
      const { member, date, shift } = task.slot;
      return (
        <ShiftDialog
          key={shift?.id}
          slot={task.slot}
          usual={usualTimes(week.members)}
          onSplit={() => onNext({ kind: 'shift', slot: { member, date } })}
          onRepeat={({ date: from, ...times }) => {
            const weekly = { from, to: addDays(from, REPEAT_FOR_DAYS), weekdays: [weekdayOf(from)] };
            onNext({ kind: 'fill', given: { membershipIds: [member.membershipId], ...weekly, ...timesOf(times) } });
          }}
          onClose={onClose}
        />
      );
    }
    case 'fill':
      return (
        <FillDialog
          week={week}
          today={today}
          usual={usualTimes(week.members)}
          given={task.given}
          onDone={onDone}
          onClose={onClose}
        />
      );
    case 'copy':
      return <CopyDialog week={week} onDone={onDone} onClose={onClose} />;
    case 'clear':
      return <ClearDialog week={week} today={today} onClose={onClose} />;
    case 'outcome':
      return <OutcomeDialog outcome={task.outcome} members={week.members} onClose={onClose} />;
  }
}
