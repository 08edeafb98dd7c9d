// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { scaleMarks } from '@/ui/charts/scale';

jest.mock('expo-router', () => ({ router: {}, useLocalSearchParams: () => ({}), useFocusEffect() {} }));

const HOURS = { workedMin: 600, regularMin: 480, overtimeMin: 120, doubleTimeMin: 0 };
const TALLY = { ...HOURS, adjustedMin: 0, scheduledMin: 480, onTime: 1, late: 0, absent: 0 };
const CREW = { branchId: 'north', branchName: 'North', teamId: 'crew', teamName: 'Crew', ...TALLY };

it('describes each chart, and shows its table on request', async () => {
  await renderSignedIn(
    <ReportsScreen />,
    {
      '/companies/acme': () => ({ branches: [], teams: [] }),
      '/companies/acme/reports/summary': () => ({
        totals: TALLY,
        weeks: [{ from: '2026-03-02', to: '2026-03-08', ...TALLY }],
        teams: [CREW],
        jobs: [{ jobId: 'roof', name: 'Roof', ...HOURS }],
        people: [{ membershipId: 'ben', name: 'Ben Vogel', ...CREW }],
      }),
    },
    'team_lead',
  );
  expect(await screen.findByLabelText(/^Column chart of one week, with 10:00 worked/)).toBeOnTheScreen();
  expect(screen.getByText('Roof had the most overtime: 2:00, or 20% of its hours.')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Table: Hours by job' }));
  expect(screen.queryByLabelText('Worked. Roof: 10:00')).toBeNull();
  expect(screen.getByText('Overtime 2:00')).toBeOnTheScreen();
});

it.each([
  [0, [0, 1]],
  [4, [0, 1, 2, 3, 4]],
  [4.1, [0, 2, 4, 6]],
  [38_000, [0, 10_000, 20_000, 30_000, 40_000]],
])('marks a scale for %d in round steps', (highest, marks) => expect(scaleMarks(highest)).toEqual(marks));
