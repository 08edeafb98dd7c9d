import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useSetupProgress } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { keyValue } from '@/platform/key-value';
import { Face, ListRow } from '@/ui';
import { hiddenKeyOf, STEPS } from './steps';

/** A row for Punch that leads an admin back to the checklist, until only the punch itself is left. */
export function SetupPointer() {
  const { companyRole } = useWorkspace();
  const onDevice = useIsOnDevice();
  return companyRole === 'admin' && !onDevice ? <AdminPointer /> : null;
}

function AdminPointer() {
  const { t } = useTranslation('setup');
  const { companyId } = useWorkspace();
  const progress = useSetupProgress().data;
  const hidden = useSyncExternalStore(keyValue.watch, () => keyValue.get(hiddenKeyOf(companyId)) !== null);
  if (!progress || hidden || STEPS.every((step) => progress[step] || step === 'punched')) return null;
  const done = STEPS.filter((step) => progress[step]).length;
  return (
    <Face rows>
      <ListRow
        title={t('checklist.resume')}
        trailing={t('checklist.progress', { done, total: STEPS.length })}
        onPress={() => router.push('/workspace')}
      />
    </Face>
  );
}
