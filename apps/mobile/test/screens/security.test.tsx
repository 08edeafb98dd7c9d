// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { GRANT, renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { DataProvider } from '@/data/DataProvider';
import { startSso } from '@/data/sso';
import { SsoScreen } from '@/features/auth/SsoScreen';
import { SecurityScreen } from '@/features/security/SecurityScreen';
import { ApiKeysScreen } from '@/features/setup/access/ApiKeysScreen';
import { TwoStepRuleScreen } from '@/features/setup/access/TwoStepRuleScreen';

jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, useLocalSearchParams: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AT = '2026-03-02T08:00:00.000Z';
const DEVICE = { id: 'this', name: 'Timekeeping · iOS', signedInAt: AT, lastSeenAt: AT, current: true };
const overview =
  (twoStep = null) =>
  () => ({ hasPassword: true, twoStep, sso: null, devices: [DEVICE] });
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('two-step sign-in is set up with a password and a code, and ends with the recovery codes', async () => {
  await renderSignedIn(<SecurityScreen />, {
    '/me/security': overview(),
    '/me/two-step': () => ({ secret: 'KEY', uri: 'otpauth://totp/x?secret=KEY' }),
    '/me/two-step/confirm': ({ code }) => ({ recoveryCodes: [`after ${code}`] }),
  });
  await press('Set up');
  await type('Password', 'secret');
  await press('Continue');
  await type('Six-digit code', '123 456');
  await press('Turn on');
  expect(await screen.findByText('after 123456')).toBeTruthy();
});

test('single sign-on goes through the system’s browser, and finishes with the ticket that it began with', async () => {
  const finish = jest.fn(() => GRANT);
  const view = await renderSignedIn(null, {
    '/auth/sso/start': ({ returnTo }) => ({ url: `https://id.example.test/${returnTo}`, ticket: 'ticket' }),
    '/auth/sso/sign-in': finish,
  });
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'timekeeping://sso?handoff=code' });
  await startSso({ next: '/history' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://id.example.test/app', 'timekeeping://sso');
  expect(router.replace.mock.calls).toEqual(Platform.OS === 'ios' ? [['/sso?handoff=code']] : []);

  useLocalSearchParams.mockReturnValue({ handoff: 'code' });
  await view.rerender(
    <DataProvider>
      <SsoScreen />
    </DataProvider>,
  );
  await waitFor(() => expect(router.replace).toHaveBeenLastCalledWith('/history'));
  expect(finish.mock.calls).toEqual([[{ ticket: 'ticket', handoff: 'code' }]]);
});

test('an admin requires two-step sign-in', async () => {
  let required = false;
  const rule = (change) => {
    required = change?.required ?? required;
    return { required, managers: [] };
  };
  const routes = { '/me/security': overview({ since: AT, recoveryCodesLeft: 10 }), '/companies/acme/two-step': rule };
  await renderSignedIn(<TwoStepRuleScreen />, routes, 'admin');
  await fireEvent.press(await screen.findByRole('switch'));
  expect(await screen.findByRole('switch', { checked: true })).toBeTruthy();
});

test('a new API key is shown with the scopes that were ticked', async () => {
  const keys = (made) => (made ? { id: 'one', key: `tk_${made.scopes}` } : { keys: [] });
  await renderSignedIn(<ApiKeysScreen />, { '/companies/acme/api-keys': keys }, 'admin');
  await press('New key');
  await type('Name', 'Payroll');
  await fireEvent.press(screen.getByRole('checkbox', { name: /Export/ }));
  await press('Make key');
  expect(await screen.findByDisplayValue('tk_exports')).toBeTruthy();
});
