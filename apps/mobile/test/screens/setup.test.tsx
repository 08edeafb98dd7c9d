// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { DEFAULT_POLICY } from '@timekeeping/rules';
import { BranchScreen } from '@/features/setup/branches/BranchScreen';
import { CompanyScreen } from '@/features/setup/company/CompanyScreen';
import { MapsScreen } from '@/features/setup/company/MapsScreen';
import { MembersScreen } from '@/features/setup/members/MembersScreen';
import { OverviewScreen } from '@/features/setup/OverviewScreen';
import { PolicyScreen } from '@/features/setup/policy/PolicyScreen';
import { TeamsScreen } from '@/features/setup/teams/TeamsScreen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useLocalSearchParams: () => ({ id: 'north' }),
}));

const NORTH = { id: 'north', name: 'North', timeZone: 'Europe/Madrid' };
const COMPANY = {
  id: 'acme',
  name: 'Acme',
  timeZone: 'Europe/Madrid',
  mapProvider: 'none',
  mapboxToken: null,
  branches: [{ ...NORTH, geofenceLat: null, geofenceLng: null, geofenceRadiusM: null }],
  sites: [],
  departments: [{ id: 'field', name: 'Field' }],
  teams: [{ id: 'crew', name: 'Crew', branchId: 'north', departmentId: 'field' }],
};
const ANSWERS = {
  '': COMPANY,
  '/members': { members: [] },
  '/progress': { fenced: false, rulesConfirmed: true, invited: false, punched: false },
  '/policy': { policy: DEFAULT_POLICY, changes: [] },
  '/policy/preview': { from: '2026-02-01', to: '2026-02-28', people: [] },
  '/invites': { url: 'https://time.example.test/invite#token=secret', expiresAt: '2026-03-16T08:00:00Z' },
  '/branches/north': { ok: true },
  '/sites': { id: 'new' },
  '/teams': { id: 'new' },
};

/** Renders for an admin, and gives the last body that was sent to each path. */
async function renderSetup(element) {
  const sent = {};
  const routes = Object.entries(ANSWERS).map(([path, answer]) => [
    `/companies/acme${path}`,
    (body) => {
      if (body) sent[path] = body;
      return answer;
    },
  ]);
  await renderSignedIn(element, Object.fromEntries(routes), 'admin');
  return sent;
}

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
const enter = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

it('fences the branch from the checklist, at the phone’s location', async () => {
  const sent = await renderSetup(<OverviewScreen />);
  await press(/Name and fence/);
  await press('Use where I am');
  await screen.findByDisplayValue('40.41');
  await press('Save');
  await waitFor(() =>
    expect(sent['/branches/north']).toMatchObject({ geofenceLat: 40.41, geofenceLng: -3.7, geofenceRadiusM: 150 }),
  );
});

it('invites to the branch’s only team, and offers to share a link that phones can open', async () => {
  const sent = await renderSetup(<MembersScreen />);
  await press('Invite');
  await enter('E-mail', 'ben@example.test');
  await press('Create invitation');
  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByText('Phones can’t open this link')).toBeNull();
  expect(sent['/invites']).toEqual({ email: 'ben@example.test', role: 'employee', branchId: 'north', teamId: 'crew' });
});

it('asks for a site’s place before it is saved', async () => {
  const sent = await renderSetup(<BranchScreen />);
  await press('Add site');
  await enter('Name', 'Depot');
  await press('Save');
  expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();
  await enter('Latitude', '1.5');
  await enter('Longitude', '-2');
  await press('Save');
  await waitFor(() =>
    expect(sent['/sites']).toEqual({ branchId: 'north', name: 'Depot', lat: 1.5, lng: -2, radiusM: 150 }),
  );
});

it('adds a team to a department', async () => {
  const sent = await renderSetup(<TeamsScreen />);
  await press('Add team');
  await enter('Name', 'Night');
  await press('Save');
  await waitFor(() => expect(sent['/teams']).toEqual({ name: 'Night', branchId: 'north', departmentId: 'field' }));
});

it('refuses an emptied rule, and sends only the changed one', async () => {
  const sent = await renderSetup(<PolicyScreen />);
  await screen.findByText('Overtime starts after 8 h in a day.');
  await press('Change rules');
  await press('Double time', 'switch');
  await enter('Worked in a day before double time, hours', '');
  await enter('Worked in a day before double time, minutes', '');
  await press('Preview change');
  expect(await screen.findByText('Enter from 0 min to 24 h.')).toBeOnTheScreen();
  await enter('Worked in a day before double time, hours', '11');
  await press('Preview change');
  await screen.findByText(/nothing to compare/);
  await press('Save change');
  await waitFor(() => expect(sent['/policy']).toEqual({ doubleTimeAfterMin: 660, effectiveFrom: expect.any(String) }));
});

it('renames the company', async () => {
  const sent = await renderSetup(<CompanyScreen />);
  await enter('Company name', 'Acme Ltd');
  await press('Save');
  await waitFor(() => expect(sent['']).toEqual({ name: 'Acme Ltd' }));
});

it('says what a map provider learns before it is turned on', async () => {
  const sent = await renderSetup(<MapsScreen />);
  await press('OpenStreetMap', 'radio');
  expect(screen.getByText(/OpenStreetMap learns where your people punch/)).toBeOnTheScreen();
  await press('Save');
  await waitFor(() => expect(sent['']).toEqual({ mapProvider: 'openstreetmap', mapboxToken: null }));
});
