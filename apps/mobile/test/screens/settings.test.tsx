// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn } from './support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

test('Settings names the account and its server, and changes the password', async () => {
  const change = jest.fn(() => ({ ok: true }));
  await renderSignedIn(<SettingsScreen />, { '/auth/change-password': change });
  await screen.findByText('Ana Müller');
  expect(screen.getByText('https://time.example.test')).toBeVisible();
  await fireEvent.press(screen.getByText('Change password'));
  await fireEvent.changeText(screen.getByLabelText('Current password'), 'secret');
  await fireEvent.changeText(screen.getByLabelText('New password'), 'a longer secret');
  await fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(change).toHaveBeenCalledWith({ currentPassword: 'secret', password: 'a longer secret' }));
});
