// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DayExplanation } from '@/features/explain/DayExplanation';
import { TimesheetsScreen } from '@/features/timesheets/TimesheetsScreen';
import { TimesheetView } from '@/features/timesheets/TimesheetView';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({}),
  useFocusEffect() {},
}));

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const NOTHING = { workedMin: 0, breakMin: 0, regularMin: 0, overtimeMin: 0, doubleTimeMin: 0 };
const TAKEN_BACK = { ...NOTHING, workedMin: -60, regularMin: -60 };
const ADJUSTMENT = { ...TAKEN_BACK, date: '2026-02-20', postedOn: MARCH.from };

const sheetOf = (membershipId: string, name: string) => ({
  ...{ membershipId, name, companyId: 'acme', branchId: 'north', branchName: 'North', status: 'active' },
  ...{ totals: TAKEN_BACK, adjustments: [ADJUSTMENT], unresolved: [], lateUploads: [], leaveMin: 0 },
  ...{ silentDevices: [], answer: null, approval: null },
});

it('lists someone whose total is negative, and approves the figures shown', async () => {
  const approvals = [];
  await renderSignedIn(
    <TimesheetsScreen />,
    {
      '/companies/acme/pay-periods': () => ({
        schedule: { frequency: 'monthly', anchor: MARCH.from },
        periods: [{ from: '2026-04-01', to: '2026-04-30' }, MARCH],
        locks: [],
      }),
      '/companies/acme/timesheets': () => ({ timesheets: [sheetOf('ben', 'Ben Vogel')], totals: TAKEN_BACK }),
      '/companies/acme/timesheet-approvals': (request) => approvals.push(request) && { ok: true },
    },
    'team_lead',
  );
  expect(await screen.findByText('Adjusted -1:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Lock period' })).toBeNull();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Select Ben Vogel, North' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Approve 1' }));
  await waitFor(() =>
    expect(approvals).toEqual([{ ...MARCH, timesheets: [{ membershipId: 'ben', totals: TAKEN_BACK }] }]),
  );
});

it('lets a worker confirm their own hours', async () => {
  const answers = [];
  await renderSignedIn(<TimesheetView membershipId="ana-north" period={MARCH} />, {
    '/memberships/ana-north/timesheet': () => sheetOf('ana-north', 'Ana Müller'),
    '/memberships/ana-north/days': () => ({
      ...{ timeZone: 'UTC', days: [], locks: [], changedSinceLock: [] },
      ...{ leave: [], adjustments: [ADJUSTMENT], totals: TAKEN_BACK },
    }),
    '/memberships/ana-north/timesheet/answer': (request) => answers.push(request) && { ok: true },
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Confirm hours' }));
  await waitFor(() => expect(answers).toEqual([{ ...MARCH, status: 'confirmed', totals: TAKEN_BACK }]));
});

it('words weekly and seventh-day overtime across a fixed workday, and lateness to the second', async () => {
  const at = (time: string, day = '06') => `2026-03-${day}T${time}.000Z`;
  const [start, midnight, end] = [at('22:05:20'), at('00:00:00', '07'), at('02:00:00', '07')];
  await renderSignedIn(<DayExplanation membershipId="ana-north" date="2026-03-06" figure="overtimeMin" />, {
    '/memberships/ana-north/days/2026-03-06': () => ({
      ...{ ...NOTHING, workedMin: 235, overtimeMin: 235, date: '2026-03-06', timeZone: 'UTC', live: null },
      policy: { roundToMin: 0, paidBreakUpToMin: 0, workdayStart: '00:00', weekStart: 'sunday' },
      stints: [{ inId: 'in', start, end, breaks: [] }],
      shifts: [],
      warnings: [],
      leave: [],
      bases: [{ datedBy: 'shift' }],
      lateness: [{ shiftStart: at('22:00:00'), due: at('22:05:00'), arrival: start }],
      pay: [
        { start, end: midnight, minutes: 115, workday: '2026-03-06', rule: 'weekly_overtime', afterMin: 2400 },
        { start: midnight, end, minutes: 120, workday: '2026-03-07', rule: 'seventh_day', afterMin: null },
      ],
    }),
  });
  expect(await screen.findByText(/^1:55 overtime: already past 40:00 at (22|10):05:20/)).toBeOnTheScreen();
  for (const words of [
    /^2:00 overtime: a seventh day/,
    /workday of Sat/,
    /0:05:20 after the shift’s start/,
    /rounded once/,
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});
