import { Slot } from 'expo-router';
import { DataProvider } from '@/data/DataProvider';
import { silenceOnSignOut } from '@/features/notifications/switches';
import { restoreLanguage, useLanguageIsReady } from '@/features/settings/language';
import { UiProvider } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

restoreLanguage();
silenceOnSignOut();

export default function RootLayout() {
  const languageIsReady = useLanguageIsReady();
  return (
    <UiProvider>
      <DataProvider>{languageIsReady && <Slot />}</DataProvider>
    </UiProvider>
  );
}
