import { useState } from 'react';
import { useKeyHolders, useKiosks } from '@/data/kiosk/setup';
import { SectionScreen } from '@/features/setup/SectionScreen';
import { WithCompany } from '@/features/setup/WithCompany';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Face, QueryView } from '@/ui';
import { KeyHolders } from './KeyHolders';
import { KioskRow } from './KioskRow';
import { NewKioskDialog } from './NewKioskDialog';

export function KiosksScreen() {
  const { t } = useTranslation('kiosk');
  const list = useKiosks();
  const holders = useKeyHolders();
  const [adding, setAdding] = useState(false);
  return (
    <SectionScreen
      section="kiosks"
      onRefresh={list.refetch}
      actions={<Button variant="primary" icon="plus" label={t('setup.add')} onPress={() => setAdding(true)} />}
    >
      <WithCompany>
        {(company) => (
          <>
            <QueryView query={list}>
              {({ kiosks }) => (
                <Face rows>
                  {kiosks.length === 0 && (
                    <EmptyState icon="device" title={t('setup.none')} message={t('setup.noneAdvice')} />
                  )}
                  {kiosks.map((kiosk) => (
                    <KioskRow key={kiosk.id} company={company} kiosk={kiosk} />
                  ))}
                </Face>
              )}
            </QueryView>
            <QueryView query={holders}>{({ people }) => <KeyHolders company={company} people={people} />}</QueryView>
            {adding && <NewKioskDialog company={company} onClose={() => setAdding(false)} />}
          </>
        )}
      </WithCompany>
    </SectionScreen>
  );
}
