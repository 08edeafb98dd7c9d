export const EVERYDAY_CASES = [
  {
    name: '9h30 gives 8:00 regular and 1:30 overtime',
    punches: '03-02 08:00 in, 17:30 out',
    days: { '03-02': { workedMin: 570, regularMin: 480, overtimeMin: 90, flags: [] } },
  },
  {
    name: 'a two-minute break is left out',
    punches: '03-02 09:00 in, 12:00:58 break_start, 12:03:03 break_end, 13:00 out',
    days: { '03-02': { workedMin: 238, breakMin: 2 } },
  },
  {
    name: '09:07 is late for 09:00 with 5 minutes of grace',
    shifts: '03-02 09:00-17:00',
    punches: '03-02 09:07 in, 17:00 out',
    days: { '03-02': { flags: ['late'] } },
  },
  {
    name: '09:05 is not late',
    shifts: '03-02 09:00-17:00',
    punches: '03-02 09:05 in, 17:00 out',
    days: { '03-02': { flags: [] } },
  },
  {
    name: 'no out by the check hour is a missing punch',
    punches: '03-02 09:00 in, 13:00 break_start, 13:30 break_end',
    now: '03-02 23:00',
    days: { '03-02': { workedMin: 240, breakMin: 30, flags: ['missing_punch'] } },
  },
  {
    name: 'an open stint before the check hour is not',
    punches: '03-02 09:00 in',
    now: '03-02 22:59',
    days: { '03-02': { workedMin: 0, flags: [] } },
  },
  {
    name: 'a scheduled day with no in is absent',
    shifts: '03-02 09:00-17:00',
    now: '03-02 09:06',
    days: { '03-02': { workedMin: 0, flags: ['absent'] } },
  },
  {
    name: 'a night worker on shift is not missing a punch',
    shifts: '03-02 22:00-06:00',
    punches: '03-02 22:00 in',
    now: '03-03 03:00',
    days: { '03-02': { flags: [] } },
  },
  {
    name: 'but is an hour after the shift ends',
    shifts: '03-02 22:00-06:00',
    punches: '03-02 22:00 in',
    now: '03-03 07:00',
    days: { '03-02': { flags: ['missing_punch'] } },
  },
  {
    name: 'arriving after midnight for a 23:30 shift is late, not absent',
    shifts: '03-02 23:30-07:30',
    punches: '03-03 00:10 in, 07:30 out',
    days: { '03-02': { workedMin: 440, flags: ['late'] } },
  },
  {
    name: 'a restart leaves the morning unclosed',
    punches: '03-02 06:00 in, 17:00 in restart, 21:00 out',
    days: { '03-02': { workedMin: 240, flags: ['missing_punch'] } },
  },
  {
    name: 'a 23-hour stint is counted and flagged',
    punches: '03-02 08:00 in, 03-03 07:00 out',
    days: { '03-02': { workedMin: 1380, flags: ['long_stint'] } },
  },
  {
    name: 'the second half of a split shift can be late',
    shifts: '03-02 06:00-10:00, 03-02 17:00-21:00',
    punches: '03-02 06:00 in, 10:00 out, 17:20 in, 21:00 out',
    days: { '03-02': { workedMin: 460, flags: ['late'] } },
  },
  {
    name: 'in, out, in within a minute are three punches',
    punches: '03-02 09:00 in, 09:00:10 out, 09:00:20 in, 17:00 out',
    days: { '03-02': { workedMin: 480, flags: [] } },
  },
  {
    name: 'a forgotten break end is not lost silently',
    punches: '03-02 08:00 in, 12:00 break_start, 17:00 break_end, 17:00:20 out',
    days: { '03-02': { workedMin: 240, breakMin: 300, flags: ['needs_review'] } },
  },
  {
    name: 'an evening stint closed next morning is flagged',
    punches: '03-02 17:00 in, 03-03 08:30 out',
    days: { '03-02': { workedMin: 930, flags: ['long_stint'] } },
  },
  {
    name: 'an out weeks later closes nothing',
    punches: '03-02 08:00 in, 03-21 16:00 out',
    days: { '03-02': { workedMin: 0, flags: ['missing_punch'] }, '03-21': { workedMin: 0, flags: ['needs_review'] } },
  },
  {
    name: 'someone already at work is not absent',
    shifts: '03-03 00:00-08:00',
    punches: '03-02 20:00 in, 03-03 08:00 out',
    days: { '03-02': { workedMin: 720, flags: [] } },
  },
  {
    name: 'a quick turnaround is a new day',
    punches: '03-02 17:00 in, 03-03 02:00 out, 05:30 in, 13:30 out',
    days: { '03-02': { workedMin: 540, overtimeMin: 60 }, '03-03': { workedMin: 480, overtimeMin: 0 } },
  },
];
