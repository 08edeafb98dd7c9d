import { AUDIT_FIELDS, type AuditAction, type AuditLine } from '@timekeeping/contract';
import { type Policy, policyOn } from '@timekeeping/rules';
import { sql } from 'kysely';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { layerPolicies, policyChangesOf } from '../policies/layers.ts';
import { INDEXED, type Stored, selectEntries } from './page.ts';

export type Data = Record<string, unknown>;
type Value = AuditLine['values'][number]['after'];

export const dataOf = ({ data }: Pick<Stored, 'data'>) => fromJson(data) as Data;

const PARTS = ['branch', 'site', 'department', 'team', 'job'] as const;
const SETTINGS: AuditAction[] = [
  'member.placed',
  'contract_hours.set',
  'leave_allowance.changed',
  'leave_type.saved',
  'leave_settings.changed',
  'holiday_calendar.changed',
  'pay_schedule.changed',
  'company.changed',
  'retention.changed',
  'two_step.rule_changed',
  'erp.connected',
];

/** The actions whose entries hold the state that this one replaced. */
function replacedBy(action: AuditAction): AuditAction[] {
  const part = PARTS.find((each) => action === `${each}.changed` || action === `${each}.deleted`);
  if (action === 'auditor.changed') return ['auditor.invited', action];
  if (part) return [`${part}.created`, `${part}.changed`];
  return SETTINGS.includes(action) ? [action] : [];
}

/** An entry stores only the new state. The old one is in the entry before it about the same thing. */
export async function stateBefore(db: Db, { chainId, subjectId, action, at, seq }: Stored): Promise<Data | undefined> {
  const actions = replacedBy(action);
  if (actions.length === 0) return undefined;
  const earlier = await selectEntries(db)
    .where((eb) => eb.and({ chainId, subjectId }))
    .where('action', 'in', actions)
    .where(INDEXED)
    .where(sql<boolean>`(at, seq) < (${at}, ${seq})`)
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return earlier && dataOf(earlier);
}

export const idsIn = (data: Data = {}) => [data.branchId, data.teamId, data.departmentId, data.jobId];

const isValue = (value: unknown): value is Value => value === null || /string|number|boolean/.test(typeof value);

function shown(data: Data, names: Map<unknown, string>): Data {
  const [branch, team, department, job] = idsIn(data).map((id) => (id === null ? null : names.get(id)));
  const { lat = data.geofenceLat, lng = data.geofenceLng, radiusM = data.geofenceRadiusM } = data;
  const centre = typeof lat === 'number' && typeof lng === 'number' ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : lat;
  return { ...data, branch, team, department, job, centre, radiusM };
}

/** What differs from the state before, or without one all that is set. */
export function valuesOf(data: Data, earlier: Data | undefined, names: Map<unknown, string>): AuditLine['values'] {
  const [now, then] = [shown(data, names), shown(earlier ?? {}, names)];
  return AUDIT_FIELDS.flatMap((field): AuditLine['values'] => {
    const [before, after] = [then[field], now[field]];
    if (!isValue(after) || before === after) return [];
    if (isValue(before)) return [{ field, before, after }];
    // A name or a date that did not change is in the entry's `subject` or `from`.
    return after === null || field === 'name' || field === 'date' ? [] : [{ field, after }];
  });
}

/** The rules that a change altered on its first day, against what the earlier changes gave for that day. */
export async function policyDifference(db: Db, companyId: string, changeId: string): Promise<AuditLine['policy']> {
  const changes = await policyChangesOf(db, companyId);
  const change = changes.find(({ id }) => id === changeId);
  if (!change) return null;
  const earlier = changes.filter(({ id }) => id < changeId);
  if (earlier.length === 0) return null;
  const inForce = (made: typeof changes) =>
    policyOn({ timeZone: 'UTC', policies: layerPolicies(made, change.branchId) }, change.effectiveFrom);
  const [was, is] = [inForce(earlier), inForce(changes.filter(({ id }) => id <= changeId))];
  const altered = (Object.keys(is) as (keyof Policy)[]).filter((rule) => was[rule] !== is[rule]);
  const pick = (policy: Policy) => Object.fromEntries(altered.map((rule) => [rule, policy[rule]]));
  return { before: pick(was), after: pick(is) };
}
