// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { keptStatusToken } from '@/data/privacy';
import { PrivacyScreen } from '@/features/privacy/PrivacyScreen';
import { YourDataSection } from '@/features/privacy/YourDataSection';

const REQUEST = {
  id: 'r1',
  companyId: 'acme',
  companyName: 'Acme',
  timeZone: 'Europe/Madrid',
  name: 'Ben Okafor',
  status: 'open',
  createdAt: '2026-03-02T08:00:00.000Z',
  statusToken: 'secret',
  statusUrl: 'https://time.example.test/deletion#token=secret',
};

test('the device keeps an open request’s status link until the request is withdrawn', async () => {
  let status = 'open';
  await renderSignedIn(<YourDataSection />, {
    '/me/deletion-requests': () => ({ requests: [{ ...REQUEST, status }] }),
    '/deletion-requests/r1/withdraw': () => {
      status = 'withdrawn';
      return { ok: true };
    },
  });
  const withdraw = await screen.findByRole('button', { name: 'Withdraw request' });
  expect(keptStatusToken()).toBe('secret');
  await fireEvent.press(withdraw);
  expect(await screen.findByText('Request data deletion')).toBeTruthy();
  expect(keptStatusToken()).toBeNull();
});

test('an admin refuses a request, but not without a reason', async () => {
  let status = 'open';
  const routes = {
    '/companies/acme/privacy': () => ({
      settings: { retentionYears: 4, coordinateDays: null },
      requests: [{ ...REQUEST, status }],
      formerMembers: [],
    }),
    '/deletion-requests/r1/decision': () => {
      status = 'refused';
      return { ok: true };
    },
  };
  await renderSignedIn(<PrivacyScreen />, routes, 'admin');
  await fireEvent.press(await screen.findByText('Ben Okafor'));
  await fireEvent.press(screen.getByRole('button', { name: 'Refuse request' }));
  expect(await screen.findByText('Give a reason of at least 5 characters')).toBeTruthy();
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'You still work here');
  await fireEvent.press(screen.getByRole('button', { name: 'Refuse request' }));
  expect(await screen.findByText('Refused')).toBeTruthy();
});
