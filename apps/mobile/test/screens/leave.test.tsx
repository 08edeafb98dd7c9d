// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { LeaveScreen } from '@/features/leave/LeaveScreen';
import { HolidaysScreen } from '@/features/leave/setup/HolidaysScreen';
import { LeaveSetupScreen } from '@/features/leave/setup/LeaveSetupScreen';

jest.mock('expo-router', () => ({ router: { setParams: jest.fn() }, useLocalSearchParams: () => ({ year: '2026' }) }));

const PAID = { id: 'paid', name: 'Paid leave', payCode: 'PTO', paid: true, usesAllowance: true, retired: false };
const setup = { '/companies/acme/leave': () => ({ allowanceDays: 22, standardDayMin: 480, types: [PAID] }) };
const HOLIDAYS = '/companies/acme/branches/north/holidays';

it('shows what is left of the allowance, and withdraws a request', async () => {
  const dates = { from: '2026-03-09', to: '2026-03-10', part: 'whole', days: 2 };
  const request = { id: 'r1', typeName: 'Paid leave', status: 'pending', ...dates };
  const balance = { year: 2026, allowanceDays: 22, approvedDays: 4.5, pendingDays: 2, leftDays: 17.5 };
  await renderSignedIn(<LeaveScreen />, {
    '/memberships/ana-north/leave': () => ({
      today: '2026-03-02',
      balance,
      requests: [request],
      can: { request: true },
    }),
    '/leave/r1/withdrawal': () => Object.assign(request, { status: 'withdrawn' }),
    [HOLIDAYS]: () => ({ holidays: [] }),
  });
  expect(await screen.findByText('17.5')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Withdraw'));
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

it('opens a type of leave with its pay code', async () => {
  await renderSignedIn(<LeaveSetupScreen />, setup, 'admin');
  await fireEvent.press(await screen.findByText('Paid leave'));
  expect(await screen.findByDisplayValue('PTO')).toBeOnTheScreen();
});

it('follows the suggested holiday calendar', async () => {
  const list = { country: null, region: null, holidays: [] };
  const places = {
    countries: [{ code: 'ES', name: 'Spain', regions: [] }],
    suggested: { country: 'ES', region: null },
  };
  let reads = 0;
  const routes = {
    '/companies/acme': () => ({ branches: [] }),
    [HOLIDAYS]: () => list,
    '/companies/acme/branches/north/holiday-calendar': () => {
      if (reads++ > 0) Object.assign(list, { country: 'ES', holidays: [{ date: '2026-01-06', name: 'Epiphany' }] });
      return places;
    },
  };
  await renderSignedIn(<HolidaysScreen />, routes, 'admin');
  await fireEvent.press(await screen.findByText('Choose a calendar'));
  await fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Epiphany')).toBeOnTheScreen();
});
