import * as v from 'valibot';
import { DaySummary } from './days.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { ClientId, Id, InstantIn, InstantOut, OfMembership, PunchType, Reason, text } from './values.ts';

export const correctionProblem = problems({
  EMPTY_CORRECTION: [400, 'Give a proposedType with a proposedTime, or punches to add or void.'],
  FUTURE_PUNCH: [400, 'A corrected time cannot be in the future.'],
  OWN_REQUEST: [403, 'Someone else must decide your own request.'],
  HIGHER_ROLE: [403, 'You cannot correct someone with a higher role. They can send a request instead.'],
  IMPOSSIBLE_SEQUENCE: [409, 'That would put the punches in an impossible order.'],
  OTHER_BRANCH: [409, 'At that time this person was working at another branch.'],
  ALREADY_VOIDED: [409, 'That punch has already been corrected. Open the day again.'],
  ALREADY_DECIDED: [409, 'Someone has already decided this request.'],
  ID_TAKEN: [409, 'That id belongs to another correction.'],
});

export const CORRECTION_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
const Status = v.picklist(CORRECTION_STATUSES);

export const MAX_CORRECTED_PUNCHES = 20;
const few = <Item extends v.GenericSchema>(item: Item) =>
  v.optional(
    v.pipe(
      v.array(item),
      v.maxLength(MAX_CORRECTED_PUNCHES, `Change at most ${MAX_CORRECTED_PUNCHES} punches at a time`),
    ),
    [],
  );

/** One punch by `punchId`, `proposedType` and `proposedTime`; several, such as a whole shift, by the two lists. */
const ProposedChange = {
  ...OfMembership,
  punchId: v.nullish(ClientId),
  proposedType: v.optional(PunchType),
  proposedTime: v.optional(InstantIn),
  voidPunchIds: few(ClientId),
  addPunches: few(v.object({ type: PunchType, time: InstantIn })),
};

export const NewCorrection = v.object({ id: v.optional(ClientId), ...ProposedChange, reason: Reason });

export const Decision = v.object({
  status: v.picklist(['approved', 'rejected'], 'Use approved or rejected'),
  comment: v.nullish(text(500)),
});

/** What a correction does to the punches. */
export const PunchChange = v.object({
  voids: v.array(v.object({ id: v.string(), type: PunchType, time: InstantOut })),
  adds: v.array(v.object({ type: PunchType, time: InstantOut })),
});

export const Correction = v.object({
  id: v.string(),
  membershipId: v.string(),
  date: v.string(),
  status: Status,
  ...PunchChange.entries,
  /** The first of `voids` and of `adds`, for the usual correction of one punch. */
  punchId: v.nullable(v.string()),
  proposedType: v.nullable(PunchType),
  proposedTime: v.nullable(InstantOut),
  reason: v.string(),
  requestedBy: v.string(),
  requestedByName: v.string(),
  requestedAt: InstantOut,
  decidedBy: v.nullable(v.string()),
  decidedByName: v.nullable(v.string()),
  decidedAt: v.nullable(InstantOut),
  comment: v.nullable(v.string()),
  /** Applied by the member, because nobody else in the company could decide. */
  selfDeclared: v.boolean(),
});

const Outcome = v.object({ id: v.string(), status: Status });

export const corrections = {
  create: route('POST', '/corrections', 'Request a correction of one’s own punches, or correct a member’s')
    .input(NewCorrection)
    .output(Outcome),
  preview: route('POST', '/corrections/preview', 'The days that a correction would change, before and after')
    .input(v.object(ProposedChange))
    .output(
      v.object({
        days: v.array(v.object({ date: v.string(), before: v.nullable(DaySummary), after: v.nullable(DaySummary) })),
        /** Why it could not be applied as things stand. */
        obstacle: v.nullable(v.picklist(['IMPOSSIBLE_SEQUENCE', 'OTHER_BRANCH', 'ALREADY_VOIDED'])),
      }),
    ),
  decide: route('POST', '/corrections/{id}/decision', 'Approve or reject a request for a correction, or for leave')
    .input(v.object({ id: Id, ...Decision.entries }))
    .output(Outcome),
  withdraw: route('POST', '/corrections/{id}/withdrawal', 'Take back one’s own request while it is pending')
    .input(v.object({ id: Id }))
    .output(Outcome),
};
