// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn, WORKSPACE } from './support';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { signOut } from '@/data/session';
import { NotificationsSection } from '@/features/notifications/NotificationsSection';
import { Notifier } from '@/features/notifications/Notifier';
import { silenceOnSignOut } from '@/features/notifications/switches';
import { useClock } from '@/sync';
import { Button } from '@/ui';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/platform/push', () => ({ push: { ...jest.requireActual('@/platform/push').push, isAvailable: true } }));

const MINUTE = 60_000;
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();
const scheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ content }) => content.body);

function ClockIn() {
  const { punch } = useClock();
  return <Button label="Clock in" onPress={() => punch('in')} />;
}

const ALL = (
  <>
    <NotificationsSection />
    <Notifier />
    <ClockIn />
  </>
);

function routes() {
  const shifts = [{ ...WORKSPACE, start: inMinutes(30), end: inMinutes(300) }];
  const clock = { open: null, shifts, recentPunchIds: [], missingPunchHour: 4, serverTime: inMinutes(0) };
  return {
    '/notifications/channels': () => ({ channels: ['phone'], webPushKey: null }),
    '/notifications/choices': () => ({ choices: [{ kind: 'late', channels: ['phone', 'email'] }] }),
    '/notifications/choices/late': jest.fn(() => ({ ok: true })),
    '/notifications/language': () => ({ ok: true }),
    '/notifications/device': jest.fn(() => ({ ok: true })),
    '/companies/acme/my-shifts': () => ({ shifts }),
    [`/memberships/${WORKSPACE.membershipId}/clock`]: () => clock,
  };
}

test('a switch stays off, and says why, when the phone refuses notifications', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderSignedIn(ALL, routes());
  await fireEvent.press(await screen.findByRole('switch', { name: 'Shift reminders' }));
  await screen.findByText(/This phone blocks notifications/);
  expect(screen.getByRole('switch', { name: 'Shift reminders' })).not.toBeChecked();
  expect(await scheduled()).toEqual([]);
});

test('the phone registers its token, offers the server’s channels, and opens only the app’s pages', async () => {
  const server = routes();
  await renderSignedIn(ALL, server);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Notify me on this phone' }));
  const device = { channel: 'phone', address: 'ExponentPushToken[test]' };
  await waitFor(() => expect(server['/notifications/device']).toHaveBeenCalledWith(device));

  await fireEvent.press(screen.getByText('How alerts reach you'));
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Phone' }));
  await waitFor(() => expect(server['/notifications/choices/late']).toHaveBeenCalledWith({ channels: ['email'] }));
  expect(screen.queryByRole('checkbox', { name: 'E-mail' })).toBeNull();

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  for (const path of ['https://example.test', '//example.test', '/timesheet/ana?from=2026-03-02']) {
    tap({ notification: { request: { content: { data: { path } } } } });
  }
  expect(router.navigate.mock.calls).toEqual([['/timesheet/ana?from=2026-03-02']]);
});

test('reminders follow a clock-in made offline, and end at sign-out', async () => {
  const stopWatching = silenceOnSignOut();
  await renderSignedIn(ALL, routes());
  await fireEvent.press(await screen.findByRole('switch', { name: 'Shift reminders' }));
  await waitFor(async () => expect(await scheduled()).toEqual(['Clock in when you get to North.']));
  await fireEvent.press(screen.getByRole('button', { name: 'Clock in' }));
  await waitFor(async () => expect(await scheduled()).toEqual(['If you have finished, clock out.']));
  await screen.unmount();
  await act(signOut);
  await waitFor(async () => expect(await scheduled()).toEqual([]));
  stopWatching();
});
