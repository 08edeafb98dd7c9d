// Import this first in a Jest test that renders under DataProvider. It stands in for the phone's native modules.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('../sync/expo-sqlite').openDatabaseAsync(':memory:'),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40.41, longitude: -3.7, accuracy: 9 } })),
}));
jest.mock('expo-notifications', () => {
  let scheduled = [];
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler() {},
    setNotificationChannelAsync() {},
    getPermissionsAsync: async () => ({ granted: true }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[test]' }),
    unregisterForNotificationsAsync() {},
    dismissAllNotificationsAsync() {},
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    scheduleNotificationAsync: async (request) => scheduled.push(request),
    getAllScheduledNotificationsAsync: async () => scheduled,
    cancelAllScheduledNotificationsAsync: async () => (scheduled = []),
  };
});

/** Answers the app's requests from a table such as `{ '/me': (body) => answer }`. Any other finds no network. */
export function answerWith(routes) {
  globalThis.fetch = async (request) => {
    const route = routes[new URL(request.url).pathname.replace('/api/v1', '')];
    if (!route) throw new TypeError('Network request failed');
    const answer = await route(JSON.parse((await request.text()) || 'null'));
    return new Response(JSON.stringify(answer), { headers: { 'content-type': 'application/json' } });
  };
}
