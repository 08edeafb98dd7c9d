import { useEffect } from 'react';
import { type Pairing, usePairing } from '@/data/kiosk/pairing';
import { useKiosk } from '@/data/kiosk/use-kiosk';
import { useTranslation } from '@/i18n';
import { keepWholeApp } from '@/platform/offline-app';
import { Banner, Button, EmptyState, Loading, Screen, Stack, useIsWide } from '@/ui';
import { KioskPanel } from './KioskPanel';
import { PairScreen } from './PairScreen';
import { Turn } from './Turn';

export function KioskScreen() {
  const pairing = usePairing();
  useEffect(keepWholeApp, []);
  return pairing ? <Paired pairing={pairing} /> : <PairScreen />;
}

function Paired({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation('kiosk');
  const kiosk = useKiosk(pairing);
  const wide = useIsWide();
  const { people, offline, waiting, refused } = kiosk;

  if (kiosk.revoked) {
    const unsent = waiting + refused;
    return (
      <PairScreen>
        <Banner kind="caution" title={t('revoked.title')} message={t('revoked.message')} />
        {unsent > 0 && <Banner message={t('revoked.unsent', { count: unsent, branch: kiosk.branchName })} />}
      </PairScreen>
    );
  }

  const retry = <Button label={t('retry')} onPress={kiosk.refresh} />;
  return (
    <Screen bare title={t('title')}>
      <Stack gap={wide ? 32 : 12} style={{ flexGrow: 1, flexDirection: wide ? 'row' : 'column' }}>
        <KioskPanel kiosk={kiosk} />
        <Stack justify="center" style={wide ? { flex: 1 } : { flexGrow: 1 }}>
          {people && <Turn kiosk={kiosk} people={people} />}
          {!people && (offline ? <EmptyState icon="offline" title={t('noRoster')} action={retry} /> : <Loading />)}
        </Stack>
      </Stack>
    </Screen>
  );
}
