// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { ExportScreen } from '@/features/export/ExportScreen';
import { periodsOn } from '@/features/export/periods';

test('a generated file goes from queued to ready, and can then be shared', async () => {
  const exports = [];
  function answer(request) {
    if (request) exports.push({ ...request, id: 'one', status: 'queued', createdAt: new Date().toISOString() });
    return request ? exports[0] : { exports };
  }
  await renderSignedIn(<ExportScreen />, { '/companies/acme/exports': answer }, 'admin');
  await screen.findByText('No exports yet');
  await fireEvent.press(screen.getByText('Generate'));
  await screen.findByText(/The file is being made/);
  Object.assign(exports[0], { status: 'ready', dayCount: 12, unresolvedDayCount: 2 });
  await screen.findByText('2 days have unresolved flags', {}, { timeout: 10_000 });
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('the quick periods cross a new year and follow the policy’s week', () => {
  expect(periodsOn('2027-01-03', 'sunday')).toEqual({
    thisMonth: { from: '2027-01-01', to: '2027-01-03' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    lastWeek: { from: '2026-12-27', to: '2027-01-02' },
  });
});
