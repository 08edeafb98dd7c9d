// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { OwnTrailScreen } from '@/features/audit/OwnTrailScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({}),
  useFocusEffect() {},
}));

const entry = {
  ...{ chainId: 'ben', seq: 7, at: '2026-03-01T09:00:00Z', action: 'shift.added', variant: 'shiftEdited' },
  ...{ actor: { name: 'Leo Lead' }, person: { name: 'Ben Vogel' }, membershipId: 'seat' },
  ...{ from: '2026-03-02', to: '2026-03-02', values: [{ field: 'breakMin', before: 30, after: 60 }] },
};

it('words a change with what it was before, and opens its day', async () => {
  await renderSignedIn(<OwnTrailScreen />, { '/companies/acme/audit': () => ({ entries: [entry], next: null }) });
  expect(await screen.findByText('Leo Lead changed a shift of Ben Vogel')).toBeOnTheScreen();
  expect(screen.getByText('Break: 0:30 → 1:00')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: /^Open/ }));
  expect(router.push).toHaveBeenCalledWith('/record/seat/2026-03-02');
});
