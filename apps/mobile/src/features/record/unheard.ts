import { type Instant, localDate, MAX_STINT_MS, type PunchType } from '@timekeeping/rules';
import type { PunchChange } from '@/data/corrections';
import type { DayKey, DayRecord } from '@/data/record';
import type { CorrectionItem, OutboxItem } from '@/sync';

interface Day extends DayKey {
  timeZone: string;
  record: DayRecord | undefined;
  /** When the record was fetched, by this device's clock. */
  fetchedAt: Instant;
}

export type QueuedRequest = CorrectionItem & { change: PunchChange };

/** What this device holds about a day that the server's record does not show yet. */
export function unheardOf(outbox: readonly OutboxItem[], { membershipId, date, timeZone, record, fetchedAt }: Day) {
  const items = outbox.filter((item) => item.membershipId === membershipId);
  const stored = record?.punches ?? [];
  const heard = new Set([...stored, ...(record?.corrections ?? [])].map(({ id }) => id));
  const isUnheard = ({ id, delivery }: OutboxItem) =>
    !heard.has(id) && (delivery.state !== 'synced' || delivery.ackedAt > fetchedAt);

  const made = items.filter((item) => item.kind === 'punch');
  const clockIns = [
    ...made.filter(({ type }) => type === 'in').map(({ at }) => ({ at, here: localDate(at, timeZone) === date })),
    ...(record?.stints ?? []).map(({ start }) => ({ at: Date.parse(start), here: true })),
  ].sort((a, b) => a.at - b.at);
  /** The server has the last word on the day. Until then, a punch goes with its clock-in. */
  function isHere(type: PunchType, at: Instant): boolean {
    const clockIn = clockIns.findLast((each) => type !== 'in' && each.at <= at && at - each.at <= MAX_STINT_MS);
    return clockIn?.here ?? localDate(at, timeZone) === date;
  }
  const punches = made.filter((item) => isUnheard(item) && isHere(item.type, item.at));

  const known = [
    ...stored.map(({ id, type, deviceTime }) => ({ id, type, time: deviceTime })),
    ...punches.map(({ id, type, at }) => ({ id, type, time: new Date(at).toISOString() })),
  ];
  const requests = items
    .filter((item) => item.kind === 'correction')
    .filter(isUnheard)
    .flatMap((item): QueuedRequest[] => {
      const { punchId, proposedType: type, proposedTime: time, voidPunchIds = [], addPunches = [] } = item.request;
      const adds = [...(type && time ? [{ type, time }] : []), ...addPunches];
      const voids = known.filter(({ id }) => id === punchId || voidPunchIds.includes(id));
      const here = voids.length > 0 || (adds[0] && isHere(adds[0].type, Date.parse(adds[0].time)));
      return here ? [{ ...item, change: { voids, adds } }] : [];
    });

  const edits = items.filter((item) => item.kind === 'note').filter(isUnheard);
  return { punches, requests, notes: new Map(edits.map(({ punchId, note }) => [punchId, note])) };
}
