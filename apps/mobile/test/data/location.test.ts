import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { takeFix } from '@/platform/location';

const phone = vi.hoisted(() => ({
  Accuracy: { Highest: 5 },
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  getCurrentPositionAsync: vi.fn(),
}));
vi.mock('expo-location', () => phone);
vi.mock('expo-network', () => ({}));
vi.mock('react-native', () => ({}));

const answer = (status) => ({ status, granted: status === 'granted' });

beforeEach(() => {
  vi.useFakeTimers();
  phone.getForegroundPermissionsAsync.mockResolvedValue(answer('granted'));
  phone.requestForegroundPermissionsAsync.mockResolvedValue(answer('granted'));
  phone.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40, longitude: -3, accuracy: 8 },
    mocked: true,
  });
});
afterEach(() => vi.useRealTimers());

test('there is no fix without permission, or when the phone fails', async () => {
  phone.getForegroundPermissionsAsync.mockResolvedValueOnce(answer('denied'));
  expect(await takeFix()).toBeNull();
  phone.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  expect(await takeFix()).toBeNull();
});

test('a phone that never answers is given up on after 15 seconds', async () => {
  phone.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  let fix = 'waiting';
  takeFix().then((result) => {
    fix = result;
  });
  await vi.advanceTimersByTimeAsync(14_999);
  expect(fix).toBe('waiting');
  await vi.advanceTimersByTimeAsync(1);
  expect(fix).toBeNull();
});

test('permission is asked for only where that is allowed, and a mocked fix says so', async () => {
  phone.getForegroundPermissionsAsync.mockResolvedValue(answer('undetermined'));
  expect(await takeFix({ mayAsk: false })).toBeNull();
  expect(await takeFix()).toEqual({ lat: 40, lng: -3, accuracyM: 8, mocked: true });
});
