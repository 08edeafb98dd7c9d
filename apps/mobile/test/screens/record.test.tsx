// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RecordView } from '@/features/record/RecordView';

const PUNCH = { state: 'counted', lat: 40.41, lng: -3.7, accuracyM: 9, note: null };
const STRAY = {
  ...PUNCH,
  id: '0b6f6c0e-6d0c-4f0e-9d55-0d8a3f1c2a11',
  type: 'out',
  deviceTime: '2026-03-02T17:00:00.000Z',
  state: 'held',
};
const DAY = {
  date: '2026-03-02',
  timeZone: 'Europe/Madrid',
  member: { membershipId: 'ana-north', name: 'Ana Müller' },
  ...{ workedMin: 0, breakMin: 0, regularMin: 0, overtimeMin: 0, doubleTimeMin: 0 },
  ...{ nightMin: 0, sundayMin: 0, holidayMin: 0, warnings: [] },
  ...{ stints: [], shifts: [], fences: [], leave: [], corrections: [], findings: [] },
  flags: ['needs_review'],
  punches: [STRAY],
  can: { request: true, correct: false, review: false },
};

it('shows a held punch, and sends a request to void it', async () => {
  const requests = [];
  await renderSignedIn(
    <GestureHandlerRootView>
      <RecordView membershipId="ana-north" date="2026-03-02" />
    </GestureHandlerRootView>,
    {
      '/memberships/ana-north/days/2026-03-02': () => DAY,
      '/corrections/preview': () => ({ days: [], obstacle: null }),
      '/corrections': (request) => requests.push(request) && { id: request.id, status: 'pending' },
    },
  );
  expect(await screen.findByText('Held for review')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Request correction' }));
  await fireEvent.press(screen.getByRole('button', { name: /^Void clock-out/ }));
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Swiped in my pocket');
  await fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
  await waitFor(() => expect(requests).toMatchObject([{ voidPunchIds: [STRAY.id], reason: 'Swiped in my pocket' }]));
});

it('withdraws a request that is still waiting', async () => {
  const request = {
    id: 'r1',
    status: 'pending',
    voids: [],
    adds: [],
    reason: 'Wrong day',
    requestedAt: STRAY.deviceTime,
  };
  await renderSignedIn(<RecordView membershipId="ana-north" date="2026-03-03" />, {
    '/memberships/ana-north/days/2026-03-03': () => ({ ...DAY, punches: [], corrections: [request] }),
    '/corrections/r1/withdrawal': () => Object.assign(request, { status: 'withdrawn' }),
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }));
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});
