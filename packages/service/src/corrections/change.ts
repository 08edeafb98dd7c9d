import { correctionProblem, type NewCorrection, problem } from '@timekeeping/contract';
import { type Instant, MINUTE } from '@timekeeping/rules';
import type * as v from 'valibot';
import type { Db } from '../db/database.ts';
import { PUNCH_COUNTS } from '../imports/published.ts';
import type { Member } from '../members/member.ts';
import type { Change } from './tables.ts';

/** A device's clock may run this far ahead without being called wrong. */
export const CLOCK_TOLERANCE = 10 * MINUTE;

type Proposal = Omit<v.InferOutput<typeof NewCorrection>, 'id' | 'reason'>;

/** Reads a request's one-punch form and its lists into one change. */
export async function readChange(db: Db, member: Member, proposal: Proposal, now: Instant): Promise<Change> {
  const { punchId, proposedType: type, proposedTime: time, addPunches, voidPunchIds } = proposal;
  const proposed = type !== undefined && time !== undefined ? [{ type, time }] : [];
  const halfGiven = proposed.length === 0 && (type ?? time ?? punchId ?? undefined) !== undefined;
  const added = [...proposed, ...addPunches].sort((a, b) => a.time - b.time);
  const ids = [...new Set(punchId ? [punchId, ...voidPunchIds] : voidPunchIds)];
  if (halfGiven || added.length + ids.length === 0) throw correctionProblem('EMPTY_CORRECTION');
  if (added.some((punch) => punch.time > now + CLOCK_TOLERANCE)) throw correctionProblem('FUTURE_PUNCH');

  const voided = await db
    .selectFrom('punches')
    .select(['id', 'type', 'deviceTime as time', 'restart'])
    .where('personId', '=', member.personId)
    .where('id', 'in', ['', ...ids])
    .where(PUNCH_COUNTS)
    .orderBy('deviceTime')
    .execute();
  if (voided.length < ids.length) throw problem('NOT_FOUND');

  // A moved "I forgot to clock out" must still start a new stint.
  const restart = voided.some((punch) => punch.restart === 1);
  return {
    voids: voided.map(({ id, type, time }) => ({ id, type, time })),
    adds: added.map((punch) => ({ ...punch, restart: restart && punch.type === 'in' })),
  };
}

export const earliestOf = ({ voids, adds }: Change): Instant =>
  Math.min(...[...voids, ...adds].map(({ time }) => time));
