import { i18n } from '@/i18n';
import type { Zone } from './zoneOptions';

/** The list is 110 kB that most people never need, so it is a chunk of its own. */
export async function loadZones(): Promise<Zone[]> {
  const zones = (await import('@vvo/tzdb/raw-time-zones.json')).default;
  const countries = new Intl.DisplayNames(i18n.language, { type: 'region' });
  return zones.map((zone) => ({ ...zone, countryName: countries.of(zone.countryCode) ?? zone.countryName }));
}
