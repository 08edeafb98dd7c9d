// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MemberScreen } from '@/features/team/MemberScreen';
import { TeamHubScreen } from '@/features/team/TeamHubScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ membershipId: 'zoe' }),
}));

const at = '2026-03-02T09:00:00Z';
const member = (membershipId, name, status) => ({
  membershipId,
  name,
  status,
  email: null,
  lastPunchAt: '2026-03-02T08:45:00Z',
});
const zoe = member('zoe', 'Zoë Müller', 'on_break');

it('polls when the stream cannot be had, finds a member without accents, and opens them', async () => {
  const members = [member('ben', 'Ben Ode', 'on_shift'), zoe];
  await renderSignedIn(<TeamHubScreen />, { '/companies/acme/status': () => ({ at, members }) }, 'team_lead');
  expect(await screen.findByLabelText('On break 1')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Search by name or e-mail'), 'MULLER');
  expect(screen.queryByText('Ben Ode')).toBeNull();
  expect(screen.getByText('15 min ago')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Zoë Müller'));
  expect(router.push).toHaveBeenLastCalledWith('/team/zoe');
});

it('shows where a member last punched, and opens that record', async () => {
  const lastPunch = { type: 'break_start', deviceTime: zoe.lastPunchAt, date: '2026-03-02', lat: 40.41, lng: -3.7 };
  const detail = { ...zoe, at, role: 'employee', active: true, timeZone: 'UTC', fences: [], lastPunch };
  await renderSignedIn(
    <GestureHandlerRootView>
      <MemberScreen />
    </GestureHandlerRootView>,
    { '/memberships/zoe/status': () => detail },
    'team_lead',
  );
  expect(await screen.findByText('40.41000, -3.70000')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Open the record'));
  expect(router.push).toHaveBeenLastCalledWith('/record/zoe/2026-03-02');
});
