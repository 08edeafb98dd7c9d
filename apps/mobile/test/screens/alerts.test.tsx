// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AlertsScreen } from '@/features/alerts/AlertsScreen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

it('opens an alert’s record and marks it as read', async () => {
  const about = { companyId: 'acme', branchName: 'North', membershipId: 'ben', name: 'Ben Ode', own: false };
  const alert = {
    ...about,
    id: 'a1',
    kind: 'late',
    date: '2026-03-02',
    createdAt: '2026-03-02T08:07:00Z',
    read: false,
  };
  await renderSignedIn(<AlertsScreen />, {
    '/alerts': () => ({ alerts: [alert], next: null }),
    '/alerts/a1/read': () => Object.assign(alert, { read: true }),
  });
  expect(await screen.findByText('New')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Ben Ode clocked in late'));
  expect(router.push).toHaveBeenCalledWith('/record/ben/2026-03-02');
  await waitFor(() => expect(screen.queryByText('New')).toBeNull());
});

it('says which way a correction was decided', async () => {
  const about = { companyId: 'acme', branchName: 'North', membershipId: 'ana', name: 'Ana Ruiz', own: true };
  const when = { date: '2026-03-02', createdAt: '2026-03-02T08:07:00Z', read: true };
  const alerts = [{ ...about, ...when, id: 'a1', kind: 'correction_decided', outcome: 'rejected' }];
  await renderSignedIn(<AlertsScreen />, { '/alerts': () => ({ alerts, next: null }) });
  expect(await screen.findByText('Your correction was rejected')).toBeOnTheScreen();
});
