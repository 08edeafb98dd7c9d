// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { AuditorHome } from '@/features/auditor/AuditorHome';
import { AuditorsScreen } from '@/features/setup/auditors/AuditorsScreen';

const COMPANY = { id: 'acme', timeZone: 'Europe/Madrid', branches: [{ id: 'north', name: 'North' }] };

test('an admin invites an auditor, who gets neither coordinates nor payroll details by default', async () => {
  let sent: unknown;
  const routes = {
    '/companies/acme': () => COMPANY,
    '/companies/acme/auditors': (body) => {
      if (body?.email) sent = body;
      return { auditors: [], url: 'https://time.example.test/invite#token=t', expiresAt: '2026-03-16T08:00:00Z' };
    },
  };
  await renderSignedIn(<AuditorsScreen />, routes, 'admin');
  await screen.findByText('No auditors');
  await fireEvent.press(screen.getByRole('button', { name: 'Invite an auditor' }));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Ida');
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'ida@example.test');
  await fireEvent.press(screen.getByRole('button', { name: 'Create invitation' }));
  await screen.findByText('Invitation ready');
  expect(sent).toMatchObject({ name: 'Ida', branchId: null, seesCoordinates: false, seesPayrollDetails: false });
});

test('an auditor’s home says until when they read which branch, and what is withheld', async () => {
  const terms = { lastDate: '2026-03-10', wholeCompany: false, seesCoordinates: true, seesPayrollDetails: false };
  await renderSignedIn(<AuditorHome terms={terms} />);
  expect(screen.getByText(/10.*2026/)).toBeTruthy();
  expect(screen.getByText('North')).toBeTruthy();
  expect(screen.getAllByText('Withheld')).toHaveLength(1);
});
