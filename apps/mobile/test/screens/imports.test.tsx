// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImportScreen } from '@/features/imports/ImportScreen';

test('a previewed file is imported, and its cards are left to a browser', async () => {
  const preview = {
    problems: [],
    problemCount: 0,
    knownCount: 0,
    sample: [{ line: 2, name: 'Ben Cole', values: { email: '', employeeNumber: '002' } }],
    layout: { sheets: [], headings: ['Name', 'Staff ID'], columns: { name: 0, employeeNumber: 1 } },
  };
  const job = {
    id: 'one',
    kind: 'members',
    fileName: 'staff.csv',
    status: 'previewed',
    newCount: 1,
    choices: {},
    preview,
    createdAt: new Date().toISOString(),
  };
  const routes = {
    '/companies/acme': () => ({ id: 'acme', branches: [], teams: [] }),
    '/companies/acme/imports': () => ({ imports: [job] }),
    '/imports/one/start': () => Object.assign(job, { status: 'done', preview: null }),
  };
  await renderSignedIn(<ImportScreen />, routes, 'admin');
  await screen.findByText('Ben Cole');
  await fireEvent.press(screen.getByText('Import 1 member'));
  await screen.findByText('Imported 1 member');
  expect(screen.getByText(/open this import in a browser/)).toBeTruthy();
});
