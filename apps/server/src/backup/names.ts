import type { Instant } from '@timekeeping/rules';
import { keyFor } from '../platform/secret-key.ts';

const NAME = /^(?<series>[a-z-]+-[0-9a-f]{8})-(?<day>\d{8})T\d{6}Z\.tar\.gz(\.age)?$/;

export type Kind = 'timekeeping' | 'before-upgrade';

/**
 * A name is a series and a time. Backups rotate within their series, which comes from the key, so a fresh installation
 * in the same place never removes an earlier one's.
 */
export function nameFor(kind: Kind, secretKey: string, at: Instant): string {
  const installation = keyFor(secretKey, 'backup names').toString('hex', 0, 4);
  return `${kind}-${installation}-${new Date(at).toISOString().replace(/[-:]|\.\d+/g, '')}.tar.gz`;
}

/** Undefined for a file that is not named as a backup. */
export const seriesOf = (name: string) => NAME.exec(name)?.groups?.series;
const dayOf = (name = '') => NAME.exec(name)?.groups?.day;

export interface Retention {
  /** So many of the newest stay. */
  latest: number;
  /** So does the first of each of so many days. Only days with a backup count, so an outage ages nothing out. */
  days: number;
}

/** Those of `names` that the backup `made` has made surplus. */
export function surplus(names: string[], made: string, { latest, days }: Retention): string[] {
  const own = names.filter((name) => seriesOf(name) === seriesOf(made)).sort();
  const firstOfEachDay = own.filter((name, index) => dayOf(name) !== dayOf(own[index - 1]));
  const kept = new Set([made, ...own.slice(-latest), ...firstOfEachDay.slice(-days)]);
  return own.filter((name) => !kept.has(name));
}
