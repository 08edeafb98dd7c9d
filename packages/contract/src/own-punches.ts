import * as v from 'valibot';
import { route } from './route.ts';
import { Id, InstantIn, InstantOut, PunchType } from './values.ts';

export const MAX_OWN_PUNCHES = 300;

const OwnPunch = v.object({
  id: v.string(),
  personId: v.string(),
  type: PunchType,
  deviceTime: InstantOut,
  /** The correction that added it. */
  correctionId: v.nullable(v.string()),
  /** Set where it no longer counts, with the correction that is given as the reason. */
  voided: v.nullable(
    v.object({
      correctionId: v.string(),
      /** Whether that correction is approved, is this person's, and names this punch. */
      approved: v.boolean(),
      decidedByName: v.nullable(v.string()),
      decidedAt: v.nullable(InstantOut),
    }),
  ),
  /** For a punch from any device, unless the caller holds its receipt. */
  receipt: v.optional(v.string()),
});

export const ownPunches = route('POST', '/me/punches/search', 'One’s own stored punches, to compare with receipts')
  .input(
    v.object({
      /** Without it, from the first punch. */
      from: v.optional(InstantIn),
      /** Not included. Without it, to the last punch. */
      to: v.optional(InstantIn),
      /** Punches whose receipts the caller holds. They are looked up whatever their time. */
      held: v.optional(v.pipe(v.array(Id), v.maxLength(MAX_OWN_PUNCHES)), []),
    }),
  )
  .output(
    v.object({
      punches: v.array(OwnPunch),
      /** Set where the range has too many: the answer is whole only from this time on. */
      wholeFrom: v.nullable(InstantOut),
      /** Where the caller works or has worked. One that has erased them is left out. */
      employers: v.array(v.object({ companyId: v.string(), companyName: v.string(), personId: v.string() })),
      dataEpoch: v.string(),
    }),
  );
