import { clear, copyWeek, fill } from './bulk.ts';
import { calendar } from './calendar.ts';
import { calendarLinks } from './calendar-link.ts';
import { coming } from './own-shifts.ts';
import { week } from './week.ts';

export const schedules = { week, fill, copyWeek, clear, coming, ...calendarLinks, calendar };
