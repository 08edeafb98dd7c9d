// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn, WORKSPACE } from './support';
import { hash } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { KioskScreen } from '@/features/kiosk/device/KioskScreen';
import { KiosksScreen } from '@/features/kiosk/setup/KiosksScreen';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const ben = { membershipId: 'ben', name: 'Ben Okafor', employeeNumber: '7' };

test('an admin makes someone a PIN', async () => {
  const path = `/companies/${WORKSPACE.companyId}`;
  const routes = {
    [path]: () => ({ id: WORKSPACE.companyId, branches: [{ id: 'north', name: 'North' }] }),
    [`${path}/kiosks`]: () => ({ kiosks: [] }),
    [`${path}/kiosk-keys`]: () => ({ people: [{ ...ben, branchId: 'north', hasPin: false, hasBadge: false }] }),
    '/memberships/ben/pin': () => ({ pin: '481516' }),
  };
  await renderSignedIn(<KiosksScreen />, routes, 'admin');
  await fireEvent.press(await screen.findByText('Ben Okafor'));
  await press('Make a new PIN');
  expect(await screen.findByText('481516')).toBeTruthy();
});

test('a device is paired, and a worker clocks in on its keypad', async () => {
  const posting = { name: 'Gate', branchId: 'north', branchName: 'North', timeZone: 'Europe/Madrid' };
  const pin = { salt: 'salt', verifier: hash('sha256', 'salt:1234', 'base64url') };
  const people = [{ ...ben, pin, badgeDigest: null, state: 'off', lastPunchAt: null, deadline: null }];
  await renderSignedIn(<KioskScreen />, {
    '/kiosk/pair': () => ({ ...posting, secret: 'secret' }),
    '/kiosk/roster': () => ({ ...posting, people, dataEpoch: 'first' }),
    '/kiosk/punches': ({ punches }) => ({ results: [{ id: punches[0].id, state: 'counted' }], dataEpoch: 'first' }),
  });
  await fireEvent.changeText(await screen.findByLabelText('Pairing code'), 'abcd-efgh');
  await press('Pair');
  for (const key of ['7', 'Enter', '1', '2', '3', '4', 'Enter', 'Clock in']) await press(key);
  expect(await screen.findByText(/^Clocked in/)).toBeTruthy();
  expect(await screen.findByText('All punches sent')).toBeTruthy();
});
