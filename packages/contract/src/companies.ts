import { WEEKDAYS } from '@timekeeping/rules';
import * as v from 'valibot';
import { Preset } from './policies.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import {
  Created,
  Done,
  Id,
  InCompany,
  LanguageTag,
  Latitude,
  Longitude,
  Name,
  RadiusM,
  TimeZone,
  text,
} from './values.ts';

export const companyProblem = problems({
  INCOMPLETE_FENCE: [400, 'A fence needs a latitude, a longitude and a radius.'],
  MAP_TOKEN_MISSING: [400, 'Mapbox needs a public access token.'],
  TEAM_NOT_IN_BRANCH: [400, 'That team belongs to another branch.'],
  STILL_IN_USE: [409, 'Move its teams and members elsewhere first. Former members count too, as their history stays.'],
});

export const MAP_PROVIDERS = ['none', 'openstreetmap', 'mapbox'] as const;

export const NewCompany = v.object({ name: Name, timeZone: TimeZone, preset: v.optional(Preset, 'standard') });

export const CompanyFields = v.object({
  name: Name,
  mapProvider: v.picklist(MAP_PROVIDERS),
  // Every member's device receives it, so a secret `sk.` token must not get in.
  mapboxToken: v.nullable(v.pipe(text(400), v.regex(/^pk\.[\w.-]+$/, 'Use a public token, which starts with pk.'))),
});

export const BranchFields = v.object({
  name: Name,
  timeZone: TimeZone,
  geofenceLat: v.nullish(Latitude),
  geofenceLng: v.nullish(Longitude),
  geofenceRadiusM: v.nullish(RadiusM),
});

export const SiteFields = v.object({ name: Name, lat: Latitude, lng: Longitude, radiusM: RadiusM });
export const DepartmentFields = v.object({ name: Name });
export const TeamFields = v.object({ name: Name, branchId: Id, departmentId: Id });

const Named = { id: v.string(), name: v.string() };
const One = { ...InCompany, id: Id };

const Company = v.object({
  ...Named,
  timeZone: v.string(),
  mapProvider: v.picklist(MAP_PROVIDERS),
  mapboxToken: v.nullable(v.string()),
  branches: v.array(
    v.object({
      ...Named,
      timeZone: v.string(),
      /** Under today's rules, of which leads and managers may read no more. */
      weekStart: v.picklist(WEEKDAYS),
      geofenceLat: v.nullable(v.number()),
      geofenceLng: v.nullable(v.number()),
      geofenceRadiusM: v.nullable(v.number()),
    }),
  ),
  sites: v.array(v.object({ ...Named, branchId: v.string(), lat: v.number(), lng: v.number(), radiusM: v.number() })),
  departments: v.array(v.object(Named)),
  teams: v.array(v.object({ ...Named, branchId: v.string(), departmentId: v.string() })),
});

export const companies = {
  create: route('POST', '/companies', 'Create a company, with the caller as its admin')
    // The language is that of the first branch's, team's and leave types' names.
    .input(v.object({ ...NewCompany.entries, language: LanguageTag }))
    .output(
      v.object({
        id: v.string(),
        branchId: v.string(),
        departmentId: v.string(),
        teamId: v.string(),
        membershipId: v.string(),
      }),
    ),
  get: route('GET', '/companies/{companyId}', 'A company with the branches, sites, departments and teams in scope')
    .input(v.object(InCompany))
    .output(Company),
  progress: route('GET', '/companies/{companyId}/progress', 'Which first steps a company has taken')
    .input(v.object(InCompany))
    .output(v.object({ fenced: v.boolean(), rulesConfirmed: v.boolean(), invited: v.boolean(), punched: v.boolean() })),
  update: route('PATCH', '/companies/{companyId}', 'Rename a company or choose its maps')
    .input(v.object({ ...InCompany, ...v.partial(CompanyFields).entries }))
    .output(Done),
};

export const branches = {
  create: route('POST', '/companies/{companyId}/branches', 'Add a branch')
    .input(v.object({ ...InCompany, ...BranchFields.entries, preset: v.optional(Preset) }))
    .output(Created),
  update: route('PUT', '/companies/{companyId}/branches/{id}', 'Replace a branch’s name, zone and fence')
    .input(v.object({ ...One, ...BranchFields.entries }))
    .output(Done),
  remove: route('DELETE', '/companies/{companyId}/branches/{id}', 'Delete a branch that nobody has belonged to')
    .input(v.object(One))
    .output(Done),
};

export const sites = {
  create: route('POST', '/companies/{companyId}/sites', 'Add a named place where a branch’s people may punch')
    .input(v.object({ ...InCompany, branchId: Id, ...SiteFields.entries }))
    .output(Created),
  update: route('PUT', '/companies/{companyId}/sites/{id}', 'Rename or move a site')
    .input(v.object({ ...One, ...SiteFields.entries }))
    .output(Done),
  remove: route('DELETE', '/companies/{companyId}/sites/{id}', 'Delete a site').input(v.object(One)).output(Done),
};

export const departments = {
  create: route('POST', '/companies/{companyId}/departments', 'Add a department')
    .input(v.object({ ...InCompany, ...DepartmentFields.entries }))
    .output(Created),
  update: route('PUT', '/companies/{companyId}/departments/{id}', 'Rename a department')
    .input(v.object({ ...One, ...DepartmentFields.entries }))
    .output(Done),
  remove: route('DELETE', '/companies/{companyId}/departments/{id}', 'Delete a department with no teams')
    .input(v.object(One))
    .output(Done),
};

export const teams = {
  create: route('POST', '/companies/{companyId}/teams', 'Add a team')
    .input(v.object({ ...InCompany, ...TeamFields.entries }))
    .output(Created),
  update: route('PUT', '/companies/{companyId}/teams/{id}', 'Rename a team or move it to another department')
    .input(v.object({ ...One, name: Name, departmentId: Id }))
    .output(Done),
  remove: route('DELETE', '/companies/{companyId}/teams/{id}', 'Delete a team with no members')
    .input(v.object(One))
    .output(Done),
};
