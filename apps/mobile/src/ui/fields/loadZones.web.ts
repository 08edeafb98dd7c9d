import type { Zone } from './zoneOptions';

/** The list is 110 kB that most people never need, so it is a chunk of its own. */
export const loadZones = async (): Promise<Zone[]> => (await import('@vvo/tzdb/raw-time-zones.json')).default;
