// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { JobsScreen } from '@/features/work-jobs/JobsScreen';

jest.mock('expo-router', () => ({ router: {} }));

it('adds the first job', async () => {
  let calls = 0;
  const job = { id: 'roof', name: 'Roof', code: 'R1', branchId: null, siteId: null, archived: false, site: null };
  const routes = {
    '/companies/acme': () => ({ branches: [], sites: [] }),
    '/companies/acme/jobs': () => ({ id: job.id, jobs: calls++ > 0 ? [job] : [] }),
  };
  await renderSignedIn(<JobsScreen />, routes, 'admin');
  await fireEvent.press(await screen.findByText('Add a job'));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Roof');
  await fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('R1')).toBeOnTheScreen();
});
