import { Slot } from 'expo-router';
import { UiProvider } from '@/ui';

export default function RootLayout() {
  return (
    <UiProvider>
      <Slot />
    </UiProvider>
  );
}
