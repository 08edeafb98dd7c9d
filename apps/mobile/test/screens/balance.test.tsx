// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { BalanceRow } from '@/features/balance/BalanceRow';

test('the balance opens onto each week’s arithmetic', async () => {
  const week = {
    from: '2026-03-02',
    openingMin: 0,
    workedMin: 1980,
    paidLeaveMin: 480,
    targetMin: 2400,
    excusedMin: 0,
  };
  const balance = {
    balanceMin: 60,
    through: '2026-03-08',
    weeklyMin: 2400,
    earlierMin: null,
    weeks: [{ ...week, balanceMin: 60 }],
  };
  await renderSignedIn(<BalanceRow membershipId="ana-north" />, {
    '/memberships/ana-north/balance': () => ({ balance }),
  });
  await fireEvent.press(await screen.findByText('+1:00'));
  expect(await screen.findByText('33:00 worked + 8:00 paid leave − 40:00 target = +1:00')).toBeOnTheScreen();
});
