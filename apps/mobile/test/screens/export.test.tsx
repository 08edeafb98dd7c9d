// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ExportScreen } from '@/features/export/ExportScreen';
import { PayrollFilesScreen } from '@/features/export/setup/PayrollFilesScreen';
import { DEFAULT_PAYROLL_SETTINGS } from '@timekeeping/contract';
import { periodsOn } from '@/features/export/periods';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ from: '2026-03-01', to: '2026-03-15' }) }));

test('a generated file goes from queued to ready, and can then be shared', async () => {
  const exports = [];
  function answer(request) {
    if (request)
      exports.push({
        ...request,
        id: 'one',
        status: 'queued',
        percentDone: 40,
        notices: [],
        createdAt: new Date().toISOString(),
      });
    return request ? exports[0] : { exports };
  }
  await renderSignedIn(<ExportScreen />, { '/companies/acme/exports': answer }, 'admin');
  await screen.findByText('No exports yet');
  await fireEvent.press(screen.getByText('Generate'));
  await screen.findByText(/The file is being made/);
  expect(exports[0]).toMatchObject({ from: '2026-03-01', to: '2026-03-15', format: 'csv' });
  expect(screen.getAllByText('40% done')).not.toHaveLength(0);
  Object.assign(exports[0], { status: 'ready', dayCount: 12, unresolvedDayCount: 2 });
  await screen.findByText('2 days have flags to review', {}, { timeout: 10_000 });
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('an admin saves a pay code and the order of the summary’s columns', async () => {
  let saved = DEFAULT_PAYROLL_SETTINGS;
  function answer(request) {
    saved = request ?? saved;
    return saved;
  }
  await renderSignedIn(<PayrollFilesScreen />, { '/companies/acme/payroll-settings': answer }, 'admin');
  await fireEvent.changeText(await screen.findByLabelText('Overtime'), 'OT');
  await fireEvent.press(screen.getByLabelText('Move column 2 up'));
  await fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(saved.payCodes.overtimeMin).toBe('OT'));
  expect(saved.columns.slice(0, 2).map(({ field }) => field)).toEqual(['name', 'employeeNumber']);
});

test('the quick periods cross a new year and follow the policy’s week', () => {
  expect(periodsOn('2027-01-03', 'sunday')).toEqual({
    thisMonth: { from: '2027-01-01', to: '2027-01-03' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    lastWeek: { from: '2026-12-27', to: '2027-01-02' },
  });
});
