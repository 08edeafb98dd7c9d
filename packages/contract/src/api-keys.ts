import * as v from 'valibot';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Done, Id, InCompany, InstantOut, Name, wholeNumber } from './values.ts';

export const keyProblem = problems({
  KEY_REFUSED: [401, 'This API key is unknown, expired or revoked, or its maker has no admin’s powers.'],
  OUTSIDE_KEY_SCOPE: [403, 'This API key’s scopes do not allow that.'],
  KEY_FOR_EMPLOYEES_ONLY: [
    403,
    'An API key can invite new employees, and change or remove employees. The rest takes an admin.',
  ],
  TOO_MANY_KEYS: [409, 'This company has as many keys as it may. Revoke one first.'],
});

export const API_KEY_PREFIX = 'tk_';
export const KEY_SCOPES = ['timesheets', 'schedules', 'members', 'exports'] as const;
export type KeyScope = (typeof KEY_SCOPES)[number];

const Scope = v.picklist(KEY_SCOPES, `Use any of ${KEY_SCOPES.join(', ')}`);

export const NewApiKey = v.object({
  name: Name,
  scopes: v.pipe(v.array(Scope), v.nonEmpty('Choose at least one')),
  /** Without it, the key lasts until it is revoked. */
  expiresInDays: v.nullish(wholeNumber(1, 3650)),
});

const ApiKey = v.object({
  id: v.string(),
  name: v.string(),
  /** The key's last characters, to recognise it by. */
  ending: v.string(),
  scopes: v.array(Scope),
  madeBy: v.string(),
  createdAt: InstantOut,
  expiresAt: v.nullable(InstantOut),
  lastUsedAt: v.nullable(InstantOut),
  revokedAt: v.nullable(InstantOut),
});

export const apiKeys = {
  create: route('POST', '/companies/{companyId}/api-keys', 'Make an API key, which is shown only this once')
    .input(v.object({ ...InCompany, ...NewApiKey.entries }))
    .output(v.object({ id: v.string(), key: v.string() })),
  list: route('GET', '/companies/{companyId}/api-keys', 'The API keys, with those revoked in the last 30 days')
    .input(v.object(InCompany))
    .output(v.object({ keys: v.array(ApiKey) })),
  revoke: route('DELETE', '/companies/{companyId}/api-keys/{id}', 'Revoke an API key')
    .input(v.object({ ...InCompany, id: Id }))
    .output(Done),
};
