import type { GeofenceResult } from './model.ts';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  radiusM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** Along a great circle. */
export function distanceM(a: Coordinates, b: Coordinates): number {
  const h = haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h)));
}

export function judgeGeofence(fix: Coordinates | null, fences: readonly Geofence[]): GeofenceResult {
  if (!fix || fences.length === 0) return 'none';
  return fences.some((fence) => distanceM(fix, fence) <= fence.radiusM) ? 'inside' : 'outside';
}
