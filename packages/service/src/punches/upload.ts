import type { Outputs, PunchUpload } from '@timekeeping/contract';
import type { PunchState } from '@timekeeping/rules';
import type * as v from 'valibot';
import type { OwnMembership, Viewer } from '../access/viewer.ts';
import { rederive } from '../days/rederive.ts';
import { signedIn } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { storePunch } from './store.ts';

type Upload = v.InferOutput<typeof PunchUpload>;
type Result = Outputs['punches']['upload']['results'][number];

interface Admitted {
  upload: Upload;
  member: OwnMembership;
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

/**
 * A phone that is offline does not know that its owner was removed or moved. What they punched while a member is
 * still their wages, and so is what they punch for their old branch while they work at another.
 */
export function membershipFor(
  viewer: Viewer,
  { membershipId, deviceTime }: Pick<Upload, 'membershipId' | 'deviceTime'>,
): OwnMembership | undefined {
  const member = viewer.memberships.find((own) => own.membershipId === membershipId);
  if (!member || member.active) return member;
  if (member.removedAt === null) return undefined;
  const stillEmployed = viewer.memberships.some(({ active, personId }) => active && personId === member.personId);
  return stillEmployed || deviceTime <= member.removedAt ? member : undefined;
}

/** Stores one person's punches, and tells how each of that person's punches from then on counts. */
async function recordPunches(tx: Tx, person: OwnMembership, batch: Admitted[], deviceOffsetMs: number | null) {
  const { personId } = person;
  await tx.lock('person', personId);
  let changedAt = tx.now;
  for (const { upload, member } of batch) {
    const clockOffsetMs = upload.aheadMs ? upload.aheadMs + (deviceOffsetMs ?? 0) : deviceOffsetMs;
    const punch = { ...upload, source: 'self', madeBy: personId, clockOffsetMs, afterRemoval: !member.active } as const;
    const stored = (await storePunch(tx, member, punch))
      ? upload
      : await tx.db
          .selectFrom('punches')
          .select('deviceTime')
          .where((eb) => eb.and({ id: upload.id, personId }))
          .executeTakeFirst();
    if (stored) changedAt = Math.min(changedAt, stored.deviceTime);
  }
  const days = await rederive(tx, person, changedAt);
  return new Map(days.flatMap((day) => day.punches.map(({ id, state }) => [id, state] as const)));
}

export const upload = signedIn.punches.upload.handler(async ({ input, context: { service, viewer } }) => {
  const clockOffsetMs = typeof input.sentAt === 'number' ? input.sentAt - service.now() : null;
  const byPerson = new Map<string, [Admitted, ...Admitted[]]>();

  const results = input.punches.map((upload, index): Result => {
    if ('fault' in upload) return { id: upload.id, state: 'refused', code: 'MALFORMED', message: upload.fault };
    const member = membershipFor(viewer, upload);
    const batch = member && byPerson.get(member.personId);
    if (batch) batch.push({ upload, member, index });
    else if (member) byPerson.set(member.personId, [{ upload, member, index }]);
    return { id: upload.sentId, ...NOT_PERMITTED };
  });

  for (const batch of byPerson.values()) {
    const states = await write(service, (tx) => recordPunches(tx, batch[0].member, batch, clockOffsetMs));
    for (const { upload, index } of batch) {
      // An id that is another person's is not among this person's punches, and stays refused.
      const state = states.get(upload.id);
      if (state) results[index] = { id: upload.sentId, ...ANSWERS[state] };
    }
  }
  return { results, dataEpoch: service.dataEpoch };
});
