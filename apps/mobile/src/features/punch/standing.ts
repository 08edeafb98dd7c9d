import type { Outputs } from '@timekeeping/contract';
import type { Instant, PunchType } from '@timekeeping/rules';
import { awaitsFix, type OutboxItem } from '@/sync/items';

type StoredDay = Pick<Outputs['history']['day'], 'punches' | 'corrections'>;

export interface LastPunch {
  type: PunchType;
  at: Instant;
  place: { lat: number; lng: number; accuracyM: number | null } | 'locating' | 'corrected' | 'none';
  delivery: OutboxItem['delivery']['state'];
  held: boolean;
  /** The lead who made it with their crew's. */
  punchedBy?: string | null;
}

/** The latest of this device's punches and the server's. Where both have one, the server's word is the newer. */
export function lastPunchOf(items: readonly OutboxItem[], day: StoredDay | undefined, now: Instant): LastPunch | null {
  const stored = day?.punches ?? [];
  const served = stored
    .filter(({ voided }) => !voided)
    .map(
      ({ type, deviceTime, lat, lng, accuracyM, source, state, madeBy }): LastPunch => ({
        type,
        at: Date.parse(deviceTime),
        place: lat !== null && lng !== null ? { lat, lng, accuracyM } : source === 'correction' ? 'corrected' : 'none',
        delivery: 'synced',
        held: state === 'held',
        punchedBy: source === 'crew' ? madeBy : undefined,
      }),
    );
  const local = items
    .filter((item) => item.kind === 'punch')
    .filter((item) => !stored.some(({ id }) => id === item.id))
    .map(
      (item): LastPunch => ({
        type: item.type,
        at: item.at,
        place: item.fix ?? (item.delivery.state === 'pending' && awaitsFix(item, now) ? 'locating' : 'none'),
        delivery: item.delivery.state,
        held: item.delivery.state === 'synced' && item.delivery.held,
      }),
    );
  return [...served, ...local].sort((a, b) => a.at - b.at).at(-1) ?? null;
}

export interface RequestedOut {
  at: Instant;
  refused: boolean;
}

/**
 * The clock-out that has been asked for since `start`, on any device, unless a manager has rejected it. One that the
 * server refused counts too, because that must not keep anyone from starting the next shift.
 */
export function requestedOutOf(
  start: Instant,
  items: readonly OutboxItem[],
  day: StoredDay | undefined,
): RequestedOut | null {
  const stored = day?.corrections ?? [];
  const served = stored.filter(({ status }) => status === 'pending').map(({ adds }) => ({ adds, refused: false }));
  const local = items
    .filter((item) => item.kind === 'correction')
    .filter(
      (item) => !stored.some(({ id, status }) => id === item.id && (status === 'rejected' || status === 'withdrawn')),
    )
    .map(({ request: { proposedType, proposedTime = '', addPunches = [] }, delivery }) => ({
      adds: [{ type: proposedType, time: proposedTime }, ...addPunches],
      refused: delivery.state === 'failed',
    }));
  const outs = [...local, ...served].flatMap(({ adds, refused }) =>
    adds.filter(({ type }) => type === 'out').map(({ time }) => ({ at: Date.parse(time), refused })),
  );
  return outs.filter(({ at }) => at > start).at(-1) ?? null;
}
