// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, datesIn, HOUR, localDate } from '@timekeeping/rules';
import { ScheduleScreen } from '@/features/schedule/ScheduleScreen';
import { ShiftsScreen } from '@/features/schedule/ShiftsScreen';

const today = localDate(Date.now(), 'Europe/Madrid');
const early = { startLocal: '06:00', endLocal: '15:00', breakMin: 30 };
const forecast = { plannedMin: 510, overtimeMin: 30, doubleTimeMin: 0 };
const person = { away: [], branchId: 'north', teamId: null, removed: false };

test('a lead gives someone the team’s usual shift with two presses', async () => {
  const [from, to] = [addDays(today, -3), addDays(today, 3)];
  const days = datesIn(from, to).map((date) => ({
    date,
    ...forecast,
    warningDetails: [],
    shifts: [{ id: date, ...early }],
  }));
  const members = [
    { ...person, membershipId: 'ben', name: 'Ben Ito', ...forecast, days },
    { ...person, membershipId: 'cy', name: 'Cy Novak', plannedMin: 0, overtimeMin: 0, doubleTimeMin: 0, days: [] },
  ];
  const add = jest.fn(() => ({ id: 'new' }));
  const routes = {
    '/companies/acme': () => ({ branches: [], teams: [] }),
    '/companies/acme/schedule': () => ({ from, to, members, holidays: [] }),
    '/memberships/cy/shifts': add,
  };
  await renderSignedIn(<ScheduleScreen />, routes, 'team_lead');

  await fireEvent.press(await screen.findByRole('button', { name: /^Add a shift for Cy Novak/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(add).toHaveBeenCalledWith({ date: today, ...early }));
});

test('an employee sees the next shift and makes a calendar link', async () => {
  const [start, end] = [2.5, 9].map((hours) => new Date(Date.now() + hours * HOUR).toISOString());
  const shift = { id: 'one', date: today, ...early, start, end, branchName: 'North', timeZone: 'Europe/Madrid' };
  const url = 'https://time.example.test/api/v1/calendars/secret/shifts.ics';
  await renderSignedIn(<ShiftsScreen />, {
    '/companies/acme/my-shifts': () => ({ shifts: [shift] }),
    '/companies/acme/calendar-link': jest
      .fn()
      .mockReturnValueOnce({ createdAt: null })
      .mockReturnValue({ url, createdAt: start }),
  });

  expect(await screen.findByText(/^Starts in 2 h/)).toBeOnTheScreen();
  await fireEvent.press(await screen.findByRole('button', { name: 'Make a calendar link' }));
  expect(await screen.findByDisplayValue(url)).toBeOnTheScreen();
});
