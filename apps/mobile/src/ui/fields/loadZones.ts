import type { Zone } from './zoneOptions';

export const loadZones = async (): Promise<Zone[]> => require('@vvo/tzdb/raw-time-zones.json');
