import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Fix, LocationPermission } from './ports';

const nameOf = ({ granted, status }: Location.LocationPermissionResponse): LocationPermission =>
  granted ? 'granted' : status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';

export const readPermission = async () => nameOf(await Location.getForegroundPermissionsAsync());

export const askPermission = async () => nameOf(await Location.requestForegroundPermissionsAsync());

/** On a phone the permission changes only in a dialog or in Settings, and the return to the app tells of both. */
export const watchPermission =
  (_listener: () => void): (() => void) =>
  () => {};

export const openSettings: (() => Promise<void>) | null = () => Linking.openSettings();

export async function readFix(_withinMs: number): Promise<Fix> {
  const { coords, mocked } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest });
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked: mocked ?? false };
}
