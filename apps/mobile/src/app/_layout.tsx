import { Slot } from 'expo-router';
import { DataProvider } from '@/data/DataProvider';
import { UiProvider } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

export default function RootLayout() {
  return (
    <UiProvider>
      <DataProvider>
        <Slot />
      </DataProvider>
    </UiProvider>
  );
}
