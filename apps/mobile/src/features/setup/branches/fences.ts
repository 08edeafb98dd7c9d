import { SiteFields } from '@timekeeping/contract';
import * as v from 'valibot';
import type { Company } from '@/data/company';
import type { MapFence } from '@/ui';

export type Branch = Company['branches'][number];
export type Site = Company['sites'][number];

export const Fence = v.omit(SiteFields, ['name']);
export const USUAL_RADIUS_M = 150;

export function fenceOf({ geofenceLat: lat, geofenceLng: lng, geofenceRadiusM: radiusM }: Branch) {
  return lat === null || lng === null || radiusM === null ? null : { lat, lng, radiusM };
}

export const sitesOf = ({ sites }: Company, branch: Branch) => sites.filter(({ branchId }) => branchId === branch.id);

/** A branch's own fence and its sites, as a map draws them. */
export function fencesOf(company: Company, branch: Branch): MapFence[] {
  const own = fenceOf(branch);
  const places = [...(own ? [{ ...own, name: branch.name }] : []), ...sitesOf(company, branch)];
  return places.map(({ name, lat, lng, radiusM }) => ({ label: name, lat, lng, radiusM }));
}
