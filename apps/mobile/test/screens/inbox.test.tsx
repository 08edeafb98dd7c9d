// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { InboxScreen } from '@/features/inbox/InboxScreen';

const TIME = '2026-03-02T08:00:00.000Z';
const FINDING = { membershipId: 'bo', date: '2026-03-02', kind: 'outside_geofence' };
const PUNCH = {
  id: 'in',
  type: 'in',
  deviceTime: TIME,
  serverTime: TIME,
  clockOffsetMs: 0,
  accuracyM: 9,
  outsideM: 240,
};
const ITEM = {
  ...FINDING,
  key: 'one',
  name: 'Bo Berg',
  timeZone: 'Europe/Madrid',
  punches: [PUNCH],
  request: null,
  fix: null,
};

it('shows a finding with its evidence, and accepts it in one tap', async () => {
  const accepted = [];
  const routes = {
    '/companies/acme/review': () => ({ items: accepted.length > 0 ? [] : [ITEM], next: null }),
    '/companies/acme/review/counts': () => ({ total: 1 - accepted.length, kinds: [] }),
    '/review/acceptances': ({ items }) => accepted.push(...items) && { results: [{ ok: true }] },
  };
  await renderSignedIn(<InboxScreen />, routes, 'team_lead');
  expect(await screen.findByText(/240 m outside the site/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Accept' }));
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(accepted).toEqual([{ ...FINDING, punchIds: ['in'] }]);
});
