import type { PunchUpload } from '@timekeeping/contract';
import type { Day } from '@timekeeping/rules';
import type * as v from 'valibot';
import { entriesOfPunches, type PunchEntry } from '../audit/receipts.ts';
import { rederive } from '../days/rederive.ts';
import type { MemberKeys } from '../members/tables.ts';
import type { Tx } from '../write.ts';
import { type NewPunch, storePunch } from './store.ts';

export type Upload = v.InferOutput<typeof PunchUpload>;

/** Whose punch it is, and what the route says of it over what the device sent. */
export interface Admission {
  member: MemberKeys & { branchId: string };
  origin: Pick<
    NewPunch,
    'source' | 'madeBy' | 'kioskId' | 'afterRemoval' | 'note' | 'restart' | 'lat' | 'lng' | 'mocked'
  >;
}

export type Admitted = Admission & { upload: Upload };

/** One person's punches from one request. Plain data, like the result, since another thread may do the work. */
export interface PunchOrder {
  batch: [Admitted, ...Admitted[]];
  deviceOffsetMs: number | null;
}

/** For each punch of the order. An id that is another person's has no `punch`. */
export type Recorded = { punch: Day['punches'][number] | undefined; entry: PunchEntry | undefined }[];

/** Stores the punches, and tells how each counts. */
export async function recordPunches(tx: Tx, { batch, deviceOffsetMs }: PunchOrder): Promise<Recorded> {
  const person = batch[0].member;
  const { personId } = person;
  await tx.lock('person', personId);
  let changedAt = tx.now;
  const entries = new Map<string, PunchEntry>();
  const sentBefore: string[] = [];
  for (const { upload, member, origin } of batch) {
    const clockOffsetMs = upload.aheadMs ? upload.aheadMs + (deviceOffsetMs ?? 0) : deviceOffsetMs;
    const head = await storePunch(tx, member, { ...upload, ...origin, clockOffsetMs });
    const stored = head
      ? upload
      : await tx.db
          .selectFrom('punches')
          .select('deviceTime')
          .where((eb) => eb.and({ id: upload.id, personId }))
          .executeTakeFirst();
    if (!stored) continue;
    changedAt = Math.min(changedAt, stored.deviceTime);
    if (head) entries.set(upload.id, { ...head, at: tx.now });
    else sentBefore.push(upload.id);
  }
  for (const [id, entry] of await entriesOfPunches(tx.db, personId, sentBefore)) entries.set(id, entry);
  const days = await rederive(tx, person, changedAt);
  const shown = new Map(days.flatMap((day) => day.punches.map((punch) => [punch.id, punch] as const)));
  return batch.map(({ upload }) => ({ punch: shown.get(upload.id), entry: entries.get(upload.id) }));
}
