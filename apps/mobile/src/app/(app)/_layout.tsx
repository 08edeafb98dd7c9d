import { ScreenCrash } from '@/features/shell/CrashScreen';

export { SignedInLayout as default } from '@/features/shell/SignedInLayout';

export const unstable_settings = { screenErrorBoundary: ScreenCrash };
