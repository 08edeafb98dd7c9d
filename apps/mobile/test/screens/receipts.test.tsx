// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn, SERVER, USER } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ownerOf } from '@/data/auth-provider';
import { ReceiptsScreen } from '@/features/receipts/ReceiptsScreen';
import { keyValue } from '@/platform/key-value';
import { saveFile } from '@/platform/save-file';
import { receiptStore } from '@/receipts/device-store';
import { reportSlot } from '@/receipts/report';

jest.mock('@/platform/save-file', () => ({ saveFile: jest.fn() }));

test('Receipts names a vanished punch, and saves the receipts oldest first', async () => {
  const owner = ownerOf(SERVER, USER.id);
  const punch = { punchId: 'p1', type: 'in', at: Date.parse('2026-03-02T08:00:00+01:00') };
  await receiptStore.put(owner, [
    { ...punch, at: punch.at + 1, jws: 'later' },
    { ...punch, jws: 'earlier' },
  ]);
  const report = reportSlot(keyValue, owner);
  report.write({ ...report.read(), checkedAt: Date.now(), problems: [{ ...punch, kind: 'missing' }] });

  await renderSignedIn(<ReceiptsScreen />);
  expect(await screen.findByText('A punch does not match its receipt')).toBeTruthy();
  expect(screen.getByText('No longer has this punch')).toBeTruthy();
  await fireEvent.press(await screen.findByText('Save my receipts'));
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(await saveFile.mock.calls[0][0].text()).toBe('earlier\nlater\n');
});
