import { SSO_APP_LINK } from '@timekeeping/contract';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const RETURN_TO: 'web' | 'app' = 'app';

/** Shows the sign-in provider's page in the system's browser. Its answer opens the route `/sso`. */
export async function openProviderPage(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, SSO_APP_LINK);
  // Android delivers the answer as a link, which the router has followed already. iOS gives it only to this call.
  if (result.type === 'success' && Platform.OS === 'ios') router.replace(`/sso${new URL(result.url).search}`);
}
