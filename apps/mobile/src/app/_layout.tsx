import { Slot } from 'expo-router';
import { DataProvider } from '@/data/DataProvider';
import { silenceOnSignOut } from '@/features/notifications/switches';
import { restoreLanguage } from '@/features/settings/language';
import { UiProvider } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

restoreLanguage();
silenceOnSignOut();

export default function RootLayout() {
  return (
    <UiProvider>
      <DataProvider>
        <Slot />
      </DataProvider>
    </UiProvider>
  );
}
