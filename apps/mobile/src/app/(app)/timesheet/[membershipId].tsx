export { TimesheetScreen as default } from '@/features/timesheets/TimesheetScreen';
