import type { PunchAnswers, PunchSending, PunchUpload } from '@timekeeping/contract';
import type { PunchState } from '@timekeeping/rules';
import type * as v from 'valibot';
import { entriesOfPunches, type PunchEntry, receiptFor } from '../audit/receipts.ts';
import { rederive } from '../days/rederive.ts';
import type { MemberKeys } from '../members/tables.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import { type NewPunch, storePunch } from './store.ts';

export type Upload = v.InferOutput<typeof PunchUpload>;
type Result = v.InferOutput<typeof PunchAnswers>['results'][number];

/** Whose punch it is, and what the route says of it over what the device sent. */
export interface Admission {
  member: MemberKeys & { branchId: string };
  origin: Pick<
    NewPunch,
    'source' | 'madeBy' | 'kioskId' | 'afterRemoval' | 'note' | 'restart' | 'lat' | 'lng' | 'mocked'
  >;
}

interface Admitted extends Admission {
  upload: Upload;
  /** Its place in the request. */
  index: number;
}

const NOT_PERMITTED = { state: 'refused', code: 'NOT_PERMITTED', message: 'Not permitted' } as const;
const ANSWERS = {
  counted: { state: 'counted' },
  ignored: { state: 'ignored' },
  held: { state: 'held', code: 'NOT_ALLOWED_NOW', message: 'Not allowed now' },
  voided: { state: 'ignored' },
} as const satisfies Record<PunchState, Omit<Result, 'id'>>;

/** Stores one person's punches, and tells how each of that person's punches from then on counts. */
async function recordPunches(tx: Tx, person: MemberKeys, batch: Admitted[], deviceOffsetMs: number | null) {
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
  return { entries, stored: new Map(days.flatMap((day) => day.punches.map((punch) => [punch.id, punch] as const))) };
}

/** Answers each punch from a device alone. What `admit` does not place is refused and not stored. */
export async function judgePunches(
  service: Service,
  { punches, sentAt }: v.InferOutput<typeof PunchSending>,
  admit: (upload: Upload) => Admission | undefined | Promise<Admission | undefined>,
) {
  const clockOffsetMs = typeof sentAt === 'number' ? sentAt - service.now() : null;
  const byPerson = new Map<string, [Admitted, ...Admitted[]]>();
  const results: Result[] = [];

  for (const [index, upload] of punches.entries()) {
    if ('fault' in upload) {
      results.push({ id: upload.id, state: 'refused', code: 'MALFORMED', message: upload.fault });
      continue;
    }
    results.push({ id: upload.sentId, ...NOT_PERMITTED });
    const admission = await admit(upload);
    if (!admission) continue;
    const batch = byPerson.get(admission.member.personId);
    if (batch) batch.push({ ...admission, upload, index });
    else byPerson.set(admission.member.personId, [{ ...admission, upload, index }]);
  }

  for (const batch of byPerson.values()) {
    const { member } = batch[0];
    const { stored, entries } = await write(service, (tx) => recordPunches(tx, member, batch, clockOffsetMs));
    for (const { upload, index } of batch) {
      // An id that is another person's is not among this person's punches, and stays refused.
      const punch = stored.get(upload.id);
      if (!punch) continue;
      const entry = entries.get(upload.id);
      const receipt = entry && receiptFor(service, member, punch, entry);
      results[index] = { id: upload.sentId, ...ANSWERS[punch.state], receipt };
    }
  }
  return { results, dataEpoch: service.dataEpoch };
}
