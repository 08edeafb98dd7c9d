// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { accountRoutes, renderSignedIn, WORKSPACE } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, localDate, NO_MINUTES } from '@timekeeping/rules';
import { FormerHistoryScreen } from '@/features/history/FormerHistoryScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { HistoryView } from '@/features/history/HistoryView';
import { keyValue } from '@/platform/key-value';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ membershipId: 'ana-north' }) }));

/** One day of 9:30, so many days before today in that zone. */
function answer(timeZone, daysAgo) {
  const date = addDays(localDate(Date.now(), timeZone), -daysAgo);
  const minutes = { ...NO_MINUTES, workedMin: 570, regularMin: 480, overtimeMin: 90 };
  const times = { firstIn: `${date}T07:00:00Z`, lastOut: `${date}T16:30:00Z`, stints: [], shifts: [] };
  return {
    timeZone,
    totals: minutes,
    adjustments: [],
    leave: [],
    changedSinceLock: [],
    locks: [],
    days: [{ date, ...times, ...minutes, flags: ['late'], warnings: [] }],
  };
}

test('a longer period brings in an older day', async () => {
  await renderSignedIn(<HistoryScreen />, { '/memberships/ana-north/days': () => answer('Europe/Madrid', 7) });
  expect(await screen.findByText('No attendance in this period.')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('radio', { name: '14d' }));
  expect(screen.getByText('Late')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime 1:30')).toBeOnTheScreen();
});

test('someone who has left sees the month in which they did, and is offered no correction', async () => {
  const left = answer('Europe/Madrid', 90);
  const formerWorkspaces = [{ ...WORKSPACE, leftOn: left.days[0].date }];
  await renderSignedIn(<FormerHistoryScreen />, {
    '/me': () => ({ ...accountRoutes([])['/me'](), formerWorkspaces }),
    '/memberships/ana-north/days': () => left,
  });
  expect(await screen.findByLabelText('Overtime 1:30')).toBeOnTheScreen();
  expect(screen.queryByText('Missing a day?')).toBeNull();
});

test('another member’s days follow their own zone, and are not kept on the device', async () => {
  await renderSignedIn(<HistoryView membershipId="ben" />, {
    '/memberships/ben/days': () => answer('Pacific/Kiritimati', 0),
  });
  expect(await screen.findByLabelText('Worked 9:30')).toBeOnTheScreen();
  expect(screen.getByText('Times are in Pacific/Kiritimati.')).toBeOnTheScreen();
  expect(keyValue.keys().filter((key) => key.includes('"ben"'))).toEqual([]);
});
