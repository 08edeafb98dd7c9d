// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { JobRow } from '@/features/work-jobs/JobRow';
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

it('offers the site’s job with one press, and the others in a list', async () => {
  const [roof, wall] = ['Roof', 'Wall'].map((name) => ({ id: name.toLowerCase(), name, code: null, site: null }));
  const job = { since: 0, choices: [roof, wall], suggestion: { job: roof, accept: jest.fn() }, choose: jest.fn() };
  await renderSignedIn(<JobRow job={job} />);
  await fireEvent.press(await screen.findByRole('button', { name: 'Yes, work on Roof' }));
  expect(job.suggestion.accept).toHaveBeenCalled();
  await fireEvent.press(screen.getByText('Roof?'));
  await fireEvent.press(await screen.findByText('Wall'));
  expect(job.choose).toHaveBeenCalledWith('wall');
});
