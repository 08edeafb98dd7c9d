// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
import { renderSignedIn, USER, WORKSPACE } from './support';
import { fireEvent, screen } from '@testing-library/react-native';
import { ServerScreen } from '@/features/server/ServerScreen';

const AT = '2026-03-02T08:00:00.000Z';
const overview = (underWay) => ({
  version: '0.1.0',
  database: 'sqlite',
  publicUrl: 'https://time.example.test',
  backups: [
    {
      target: 'bucket',
      place: 'https://s3.example.test/acme',
      underWay,
      nextAt: AT,
      lastGood: { at: AT, bytes: 2_500_000, name: 'latest.tar.gz.age' },
      failure: { at: AT, message: 'The bucket is down.' },
    },
  ],
});

test('someone else is told whose page it is', async () => {
  await renderSignedIn(<ServerScreen />, {}, 'admin');
  expect(await screen.findByText('This page is for the server’s operator')).toBeTruthy();
});

test('the operator sees the last good backup and the failure, and starts another', async () => {
  await renderSignedIn(<ServerScreen />, {
    '/me': () => ({ user: { ...USER, isOperator: true }, workspaces: [WORKSPACE], dataEpoch: '1' }),
    '/operator/server': () => overview(false),
    '/operator/backups': () => overview(true),
  });
  expect(await screen.findByText('2.5 MB')).toBeTruthy();
  expect(screen.getByText('The bucket is down.')).toBeTruthy();
  await fireEvent.press(screen.getByRole('button', { name: 'Back up now' }));
  expect(await screen.findByText('Backing up')).toBeTruthy();
});
