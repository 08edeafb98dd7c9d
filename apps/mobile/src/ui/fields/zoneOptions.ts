import type { Option } from './options';

export interface Zone {
  name: string;
  alternativeName: string;
  /** The zones of one country that keep the same time, and their older names. */
  group: string[];
  countryName: string;
  mainCities: string[];
}

const cityOf = (zoneName: string) => zoneName.slice(zoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** The current zone comes first, and keeps its own name even where the list knows it by another. */
export function zoneOptions(zones: readonly Zone[], current: string): Option<string>[] {
  const optionOf = (zone: Zone, value: string): Option<string> => ({
    value,
    label: `${cityOf(value)}, ${zone.countryName}`,
    detail: [zone.alternativeName, ...zone.mainCities].join(' · '),
    keywords: zone.group.map(cityOf).join(' '),
  });
  const own = zones.find(({ name }) => name === current) ?? zones.find(({ group }) => group.includes(current));
  const others = zones.filter(({ name }) => name !== current).map((zone) => optionOf(zone, zone.name));
  return [own ? optionOf(own, current) : { value: current, label: cityOf(current) }, ...others];
}
