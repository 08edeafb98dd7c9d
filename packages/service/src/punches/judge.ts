import type { PunchAnswers, PunchSending } from '@timekeeping/contract';
import type { PunchState } from '@timekeeping/rules';
import type * as v from 'valibot';
import { receiptFor } from '../audit/receipts.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { type Admission, type Admitted, recordPunches, type Upload } from './record.ts';

type Result = v.InferOutput<typeof PunchAnswers>['results'][number];

/** With its place in the request. */
type Placed = Admitted & { index: number };

const NOT_PERMITTED = { state: 'refused', code: 'NOT_PERMITTED', message: 'Not permitted' } as const;
const ANSWERS = {
  counted: { state: 'counted' },
  ignored: { state: 'ignored' },
  held: { state: 'held', code: 'NOT_ALLOWED_NOW', message: 'Not allowed now' },
  voided: { state: 'ignored' },
} as const satisfies Record<PunchState, Omit<Result, 'id'>>;

/** Answers each punch from a device alone. What `admit` does not place is refused and not stored. */
export async function judgePunches(
  service: Service,
  { punches, sentAt }: v.InferOutput<typeof PunchSending>,
  admit: (upload: Upload) => Admission | undefined | Promise<Admission | undefined>,
) {
  const deviceOffsetMs = typeof sentAt === 'number' ? sentAt - service.now() : null;
  const byPerson = new Map<string, [Placed, ...Placed[]]>();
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
    const order = { batch, deviceOffsetMs };
    const recordHere = () => write(service, (tx) => recordPunches(tx, order));
    const recorded = await (service.punchThread?.record(order, recordHere) ?? recordHere());
    for (const [at, { upload, member, index }] of batch.entries()) {
      const { punch, entry } = recorded[at] ?? {};
      if (!punch) continue;
      const receipt = entry && receiptFor(service, member, punch, entry);
      results[index] = { id: upload.sentId, ...ANSWERS[punch.state], receipt };
    }
  }
  return { results, dataEpoch: service.dataEpoch };
}
