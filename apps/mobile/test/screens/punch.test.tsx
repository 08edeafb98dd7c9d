// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { answerWith, renderSignedIn } from './support';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PunchScreen } from '@/features/punch/PunchScreen';
import { syncNow } from '@/sync';

const renderPunch = () =>
  renderSignedIn(
    <GestureHandlerRootView>
      <PunchScreen />
    </GestureHandlerRootView>,
  );

test('with the location denied, Clock in is locked and the settings are one press away', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await getForegroundPermissionsAsync.withImplementation(
    async () => ({ status: 'denied', granted: false }),
    async () => {
      await renderPunch();
      await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
      expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
      expect(openSettings).toHaveBeenCalled();
    },
  );
});

test('the location is explained before the system asks for it', async () => {
  await getForegroundPermissionsAsync.withImplementation(
    async () => ({ status: 'undetermined', granted: false }),
    async () => {
      await renderPunch();
      const allow = await screen.findByRole('button', { name: 'Allow location' });
      expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
      await fireEvent.press(allow);
      await waitFor(() => expect(screen.queryByText('Punches record where you are')).toBeNull());
    },
  );
});

test('with no server in reach, Clock in starts the shift and its punch is sent later', async () => {
  await renderPunch();
  const track = await screen.findByRole('button', { name: 'Clock in' });
  await waitFor(() => expect(track).toBeEnabled());
  await fireEvent(track, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByText('40.41000, -3.70000 ±9 m')).toBeOnTheScreen();
  for (const text of ['On shift', 'Pending', /^00:00:\d\d$/]) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();

  answerWith({ '/punches': ({ punches: [{ id }] }) => ({ dataEpoch: '1', results: [{ id, state: 'counted' }] }) });
  await act(syncNow);
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});
