// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn, WORKSPACE } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { ErpScreen } from '@/features/erp/ErpScreen';

test('an admin connects an ERP, sees its secret, and learns why a test fails', async () => {
  const path = `/companies/${WORKSPACE.companyId}/erp`;
  const url = 'https://erp.example.test/hours';
  const counts = { pending: 0, retrying: 0, error: 0 };
  let connection = null;
  const routes = {
    [path]: () => ({ connection, secret: 'whsec_c2VjcmV0' }),
    [`${path}/log`]: () => ({ entries: [], next: null }),
    [`${path}/test`]: () => ({ accepted: false, httpStatus: 401, failure: null }),
  };
  await renderSignedIn(<ErpScreen />, routes, 'admin');
  await fireEvent.changeText(await screen.findByLabelText('Address'), url);
  connection = { kind: 'webhook', url, counts, lastSentAt: null, resending: false };
  await fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'I have copied it' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Send a test' }));
  expect(await screen.findByText('Not let in (401). Check the ERP’s secret.')).toBeTruthy();
});
