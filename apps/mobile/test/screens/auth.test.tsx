// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { accountRoutes, answerWith, GRANT, SERVER, USER, WORKSPACE } from './support';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { session, setServer, signIn } from '@/data/session';
import { Text } from '@/ui';
import { places } from '@/features/shell/places';

const page = (name) => () => <Text>{`The ${name} page`}</Text>;
const routes = {
  ...Object.fromEntries(places.map(({ key, href }) => [`(app)/${href.slice(1) || 'index'}`, page(key)])),
  _layout: require('@/app/_layout'),
  '(app)/_layout': require('@/app/(app)/_layout'),
  'sign-in': require('@/app/sign-in'),
  invite: require('@/app/invite'),
  workspaces: require('@/app/workspaces'),
};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const invitation = { companyName: 'Acme', branchName: 'North', role: 'employee', email: USER.email, hasAccount: false };

test('a new phone asks for its server, signs in and lets one of two workspaces be chosen', async () => {
  answerWith(accountRoutes([WORKSPACE, { ...WORKSPACE, membershipId: 'ana-south', branchName: 'South' }]));
  await renderRouter(routes, { initialUrl: '/history' });
  await type('Server address or link', 'not an address');
  await press('Continue');
  await screen.findByText(/Enter an address like/);
  await type('Server address or link', 'time.example.test');
  await press('Continue');
  await type('E-mail', USER.email);
  await type('Password', 'secret');
  await press('Sign in');
  await press(/Acme › South/);
  await screen.findByText('The history page');
  expect(session.store.getState()).toMatchObject({ server: SERVER, workspaceId: 'ana-south' });
});

test('an invitation shows its server before anything is sent there', async () => {
  const preview = jest.fn(() => invitation);
  const signUp = jest.fn(() => GRANT);
  answerWith({ ...accountRoutes(), '/invites/preview': preview, '/auth/sign-up': signUp });
  await renderRouter(routes, { initialUrl: '/invite?server=https%3A%2F%2Fother.example.test&token=abc' });
  await screen.findByText('other.example.test');
  expect(preview).not.toHaveBeenCalled();
  await press('Continue');
  await type('Your name', 'Ana');
  await type('Password', 'long enough');
  await press('Create account and join');
  await screen.findByText('The punch page');
  expect(signUp).toHaveBeenCalledWith(expect.objectContaining({ inviteToken: 'abc', email: USER.email }));
});

test('going back passes each place once and ends on Punch', async () => {
  answerWith(accountRoutes());
  setServer(SERVER);
  await signIn({ email: USER.email, password: 'secret' });
  await renderRouter(routes);
  for (const name of ['History', 'Alerts', 'History', 'Alerts']) await press(name, 'link');
  expect(screen.queryByRole('link', { name: 'Team' })).toBeNull();
  for (const name of ['history', 'punch']) {
    await act(() => router.back());
    await waitFor(() => expect(screen.getByText(`The ${name} page`)).toBeVisible());
  }
  expect(router.canGoBack()).toBe(false);
});

test('a screen that crashes says what to do, and can be tried again', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const index = jest.fn(() => {
    throw new Error('Out of order');
  });
  await renderRouter({ _layout: routes._layout, index });
  await screen.findByText(/Your punches are safe/);
  index.mockImplementation(page('mended'));
  await press('Try again');
  await screen.findByText('The mended page');
  log.mockRestore();
});
