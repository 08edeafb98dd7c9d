// biome-ignore-all assist/source/organizeImports: the stand-ins have to be in place before the app's modules load
// Import this first in a screen's test.
import { answerWith } from '../data/phone';
import { act, render } from '@testing-library/react-native';
import { DataProvider } from '@/data/DataProvider';
import { WorkspaceContext } from '@/data/me';
import { setServer, signIn, signOut } from '@/data/session';

export { answerWith };

export const SERVER = 'https://time.example.test';
export const USER = { id: 'ana', email: 'ana@example.test', displayName: 'Ana Müller', isOperator: false };
export const GRANT = { token: 'access', refreshToken: 'refresh', expiresInSec: 900, user: USER };
export const WORKSPACE = {
  membershipId: 'ana-north',
  companyId: 'acme',
  companyName: 'Acme',
  branchId: 'north',
  branchName: 'North',
  timeZone: 'Europe/Madrid',
  teamId: null,
  role: 'employee',
  companyRole: 'employee',
  tiles: null,
};

/** The answers that every signed-in screen needs. Spread them into a later `answerWith`. */
export const accountRoutes = (workspaces = [WORKSPACE]) => ({
  '/auth/sign-in': () => GRANT,
  '/auth/sign-out': () => ({ ok: true }),
  '/me': () => ({ user: USER, canCreateCompany: false, workspaces, endedAudits: [], dataEpoch: '1' }),
});

/** Renders a screen as Ana, signed in with this role, against a table of answers such as `{ '/alerts': () => … }`. */
export async function renderSignedIn(screen, routes = {}, role = 'employee') {
  const workspace = { ...WORKSPACE, role, companyRole: role };
  answerWith({ ...accountRoutes([workspace]), ...routes });
  setServer(SERVER);
  await signIn({ email: USER.email, password: 'secret' });
  return render(
    <DataProvider>
      <WorkspaceContext value={workspace}>{screen}</WorkspaceContext>
    </DataProvider>,
  );
}

afterEach(() => act(signOut));
