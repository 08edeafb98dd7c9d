// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { answerWith } from '../data/phone';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import { DataProvider } from '@/data/DataProvider';
import { WorkspaceContext } from '@/data/me';
import { setServer, signIn, signOut } from '@/data/session';
import { syncNow, useClock, useOutbox } from '@/sync';

const workspace = { membershipId: 'north', companyId: 'acme', timeZone: 'Europe/Madrid' };
const wrapper = ({ children }) => (
  <DataProvider>
    <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
  </DataProvider>
);
const counted = ({ punches }) => ({ dataEpoch: '1', results: punches.map(({ id }) => ({ id, state: 'counted' })) });
const setConnected = (isConnected) => act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected }));

async function clockInOffline(userId) {
  answerWith({ '/auth/sign-in': () => ({ token: 'access', refreshToken: 'refresh', user: { id: userId } }) });
  setServer('https://time.example.test');
  await signIn({ email: 'ana@example.test', password: 'secret' });
  const screen = await renderHook(() => ({ clock: useClock(), outbox: useOutbox() }), { wrapper });
  await setConnected(false);
  await waitFor(() => expect(screen.result.current.clock.loading).toBe(false));
  await act(() => screen.result.current.clock.punch('in'));
  await waitFor(() => expect(screen.result.current.outbox.problem).toMatchObject({ code: 'UNREACHABLE' }));
  return screen;
}

afterEach(() => act(signOut));

test('a punch made offline shows as pending, and goes up on reconnecting', async () => {
  const { result } = await clockInOffline('ana');
  expect(result.current.clock).toMatchObject({ state: 'on_shift' });
  expect(result.current.outbox.pending).toMatchObject([{ type: 'in', fix: { lat: 40.41 } }]);
  answerWith({ '/punches': counted });
  await setConnected(true);
  await waitFor(() => expect(result.current.outbox.items).toMatchObject([{ delivery: { state: 'synced' } }]));
  expect(result.current.clock.state).toBe('on_shift');
});

test('the background upload needs no screen and reads no location', async () => {
  await (await clockInOffline('ben')).unmount();
  getCurrentPositionAsync.mockClear();
  expect(await syncNow()).toBe(false);
  answerWith({ '/punches': counted });
  expect(await syncNow()).toBe(true);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});
