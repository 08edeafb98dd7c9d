import type { ReactNode } from 'react';
import { type Me, useMe } from '@/data/me';
import { useDeviceDatabase, useIsOnDevice } from '@/data/on-device';
import { useSession } from '@/data/session';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { useTranslation } from '@/i18n';
import { Button, QueryView, Screen, Stack } from '@/ui';
import { Detour } from './detour';

/** Shows its children once the user's workspaces are known, and until then the reason why they are not. */
export function WithMe({ children }: { children: (me: Me) => ReactNode }) {
  const { t } = useTranslation(['common', 'auth', 'local']);
  const { expired } = useSession();
  const onDevice = useIsOnDevice();
  const me = useMe();
  const database = useDeviceDatabase();
  // A retry clears the error, so the count of failures keeps the screens away until the database is open.
  const awaited = database.errorUpdateCount > 0 && !database.data ? database : me;
  if (awaited === me && me.data) return children(me.data);
  if (expired) return <Detour to="/sign-in" />;
  return (
    <Screen title={t('appName')} width="narrow" bare>
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <QueryView<unknown> query={awaited}>{() => null}</QueryView>
        {(awaited.isError || awaited.isPaused) && (
          <Button variant="quiet" label={t(onDevice ? 'local:leave' : 'auth:signOut.title')} onPress={askToSignOut} />
        )}
      </Stack>
    </Screen>
  );
}
