// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { answerWith, renderSignedIn } from './support';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrewScreen } from '@/features/crew/CrewScreen';
import { syncNow } from '@/sync';

const member = (name, state) => ({ membershipId: name, name, state, lastPunchAt: null, deadline: null });

test('a swipe takes those whom it fits, names the others, and keeps a refused punch with Retry', async () => {
  const members = [member('Ben', 'off'), member('Chen', 'on_break')];
  const routes = { '/companies/acme/crew': () => ({ members }) };
  await renderSignedIn(
    <GestureHandlerRootView>
      <CrewScreen />
    </GestureHandlerRootView>,
    routes,
    'team_lead',
  );
  for (const name of [/Ben/, /Chen/]) await fireEvent.press(await screen.findByRole('checkbox', { name }));
  const track = screen.getByRole('button', { name: 'Clock crew in' });
  await waitFor(() => expect(track).toBeEnabled());
  await fireEvent(track, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByText('Left out: Chen (On break)')).toBeOnTheScreen();
  for (const text of ['On shift', 'Pending']) expect(screen.getByText(text)).toBeOnTheScreen();

  answerWith({
    ...routes,
    '/crew-punches': ({ punches }) => ({
      dataEpoch: '1',
      results: punches.map(({ id }) => ({ id, state: 'refused' })),
    }),
  });
  await act(syncNow);
  expect(await screen.findByText(/Clock in for Ben .*refused/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('On shift')).toBeNull();
});
