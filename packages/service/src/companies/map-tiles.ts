import type { CompanyTables } from './tables.ts';

/** Where a company's maps may fetch tiles. The web app's content security policy allows just these. */
export const TILE_ORIGINS = { openstreetmap: 'https://tile.openstreetmap.org', mapbox: 'https://api.mapbox.com' };

/** Null until an admin chooses a provider, since asking for a tile tells the provider where someone punched. */
export function mapTilesOf({
  mapProvider,
  mapboxToken,
}: Pick<CompanyTables['companies'], 'mapProvider' | 'mapboxToken'>) {
  switch (mapProvider) {
    case 'none':
      return null;
    case 'openstreetmap':
      return {
        url: `${TILE_ORIGINS.openstreetmap}/{z}/{x}/{y}.png`,
        size: 256 as const,
        attribution: '© OpenStreetMap contributors',
      };
    case 'mapbox':
      return {
        url: `${TILE_ORIGINS.mapbox}/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=${mapboxToken}`,
        size: 512 as const,
        attribution: '© Mapbox © OpenStreetMap',
      };
  }
}
