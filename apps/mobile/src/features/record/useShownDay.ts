import type { Instant, PunchSource, PunchState, PunchType } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { type DayKey, useOwnWorkspace, useRecord } from '@/data/record';
import { type OutboxItem, useOutbox } from '@/sync';
import { unheardOf } from './unheard';

/** A stored punch, or one that so far only this device knows of. */
export interface ShownPunch {
  id: string;
  type: PunchType;
  at: Instant;
  state: PunchState | OutboxItem['delivery']['state'];
  restart: boolean;
  fix: { lat: number; lng: number; accuracyM: number | null } | null;
  locationErased?: boolean;
  kioskName?: string | null;
  note: string | null;
  /** The correction that added it. */
  correctionId?: string | null;
  source?: PunchSource;
  madeBy?: string | null;
}

/** Whether a correction can still change it. */
export const isStanding = ({ state }: ShownPunch) => state !== 'voided' && state !== 'failed';

export type ShownDay = NonNullable<ReturnType<typeof useShownDay>['day']>;

/** The server's record of a day with what is still on this device. One's own day is shown even with no record. */
export function useShownDay({ membershipId, date }: DayKey) {
  const query = useRecord({ membershipId, date });
  const { items } = useOutbox();
  const active = useWorkspace();
  const workspace = useOwnWorkspace(membershipId);
  const { data: record, dataUpdatedAt: fetchedAt } = query;
  const unanswered = query.failureCount > 0 || query.isError;
  // A new try must not take the day away again, and with it a form that is being filled in.
  const everUnanswered = unanswered || query.errorUpdateCount > 0;
  const timeZone = record?.timeZone ?? (everUnanswered ? workspace?.timeZone : undefined);
  if (!timeZone) return { query, day: undefined };

  const unheard = unheardOf(items, { membershipId, date, timeZone, record, fetchedAt });
  const stored = (record?.punches ?? []).map(({ lat, lng, accuracyM, ...punch }) => ({
    ...punch,
    at: Date.parse(punch.deviceTime),
    fix: lat === null || lng === null ? null : { lat, lng, accuracyM },
  }));
  const punches = [...stored, ...unheard.punches.map((item) => ({ ...item, state: item.delivery.state }))]
    .map((punch): ShownPunch => ({ ...punch, note: unheard.notes.get(punch.id) ?? punch.note }))
    .sort((a, b) => a.at - b.at);

  const day = {
    membershipId,
    date,
    timeZone,
    record,
    punches,
    queued: unheard.requests,
    own: record?.can.request ?? true,
    tiles: (workspace ?? active).tiles,
    /** When the record was fetched, if the server has not answered since. */
    staleSince: unanswered || !record ? fetchedAt : null,
  };
  return { query, day };
}
