const BLOCKED_ON_ANDROID = ['ACCESS_BACKGROUND_LOCATION', 'SYSTEM_ALERT_WINDOW'];

/**
 * @typedef {object} NativeConfig The files that Expo's config plugins generate.
 * @property {{ infoPlist: { UIBackgroundModes?: string[] } }} ios
 * @property {{ manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } }} android
 */

/** What the phone apps would ask for and must not. @param {NativeConfig} config */
export function permissionProblems({ ios, android }) {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  // Leaving a permission out is not enough, since any library's manifest can merge it back in.
  /** @param {string} name */
  const isBlocked = (name) =>
    permissions.some(
      (entry) => entry['android:name'] === `android.permission.${name}` && entry['tools:node'] === 'remove',
    );

  return [
    ...BLOCKED_ON_ANDROID.filter((name) => !isBlocked(name)).map((name) => `Android does not block ${name}.`),
    ...Object.keys(ios.infoPlist)
      .filter((key) => key.startsWith('NSLocationAlways'))
      .map((key) => `iOS declares ${key}.`),
    ...(ios.infoPlist.UIBackgroundModes?.includes('location') ? ['iOS has the background mode "location".'] : []),
  ];
}
