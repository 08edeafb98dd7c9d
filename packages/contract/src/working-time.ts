import { PREMIUMS, type PremiumKind, WARNING_KINDS } from '@timekeeping/rules';
import * as v from 'valibot';
import { InstantOut, wholeNumber } from './values.ts';

export const Limits = v.object({
  minRestMin: v.nullable(wholeNumber(60, 1440)),
  breakAfterMin: v.nullable(wholeNumber(60, 1440)),
  breakOwedMin: wholeNumber(1, 240),
  secondBreakAfterMin: v.nullable(wholeNumber(60, 1440)),
  secondBreakOwedMin: wholeNumber(1, 240),
  breakPieceMin: wholeNumber(1, 240),
  mealBreaks: v.boolean(),
  maxDayMin: v.nullable(wholeNumber(60, 1440)),
  maxWeekMin: v.nullable(wholeNumber(60, 10_080)),
});

export const WarningKindName = v.picklist(WARNING_KINDS);

export const Warning = v.object({
  kind: WarningKindName,
  /** The rest, break or work that was measured. Null where it would tell of hours at another branch. */
  minutes: v.nullable(v.number()),
  limitMin: v.number(),
  /** For a short break: the work past which it was owed. */
  afterMin: v.optional(v.number()),
});

export const PremiumPiece = v.object({
  kind: v.picklist(Object.keys(PREMIUMS) as PremiumKind[]),
  start: InstantOut,
  end: InstantOut,
  minutes: v.number(),
});
