import { WEEKDAYS } from '@timekeeping/rules';
import * as v from 'valibot';
import { route } from './route.ts';
import { Done, LocalDate, OfMembership, wholeNumber } from './values.ts';

export const MAX_OPENING_MIN = 999 * 60;
export const BALANCE_WEEKS = 13;

export const ContractTerms = v.object({
  effectiveFrom: LocalDate,
  /** Null ends the contract on the day before. */
  weeklyMin: v.nullable(wholeNumber(0, 10_080)),
  weekdays: v.optional(
    v.pipe(
      v.array(v.picklist(WEEKDAYS, 'Use a weekday in lower case')),
      v.nonEmpty('Choose a day'),
      v.maxLength(WEEKDAYS.length, 'Name each day once'),
    ),
    WEEKDAYS.slice(0, 5),
  ),
  /** Added to the balance on that date. */
  openingMin: v.optional(wholeNumber(-MAX_OPENING_MIN, MAX_OPENING_MIN), 0),
});

const Balance = v.object({
  balanceMin: v.number(),
  /** The last date that is counted. */
  through: v.string(),
  /** Of the contract in force, or null after its end. */
  weeklyMin: v.nullable(v.number()),
  /** The balance before the earliest of `weeks`, or null where that is the first of all. */
  earlierMin: v.nullable(v.number()),
  /** The latest first. Each balance is the one before, plus opening, worked and paid leave, less the target. */
  weeks: v.array(
    v.object({
      from: v.string(),
      ...v.entriesFromList(
        ['openingMin', 'workedMin', 'paidLeaveMin', 'targetMin', 'excusedMin', 'balanceMin'],
        v.number(),
      ),
    }),
  ),
});

/** A query gives it as text. */
const WeekCount = v.pipe(v.union([v.string(), v.number()]), v.transform(Number), wholeNumber(1, 5300));

const PATH = '/memberships/{membershipId}/contract-hours';

export const contractHours = {
  list: route('GET', PATH, 'A person’s dated contract hours, oldest first')
    .input(v.object(OfMembership))
    .output(v.object({ contracts: v.array(ContractTerms) })),
  set: route('PUT', `${PATH}/{effectiveFrom}`, 'Set a person’s contract hours from a date on')
    .input(v.object({ ...OfMembership, ...ContractTerms.entries }))
    .output(Done),
  remove: route('DELETE', `${PATH}/{effectiveFrom}`, 'Take back the contract hours that were set for a date')
    .input(v.object({ ...OfMembership, effectiveFrom: LocalDate }))
    .output(Done),
  balance: route('GET', '/memberships/{membershipId}/balance', 'A person’s balance against their contract hours')
    .input(v.object({ ...OfMembership, weeks: v.optional(WeekCount, BALANCE_WEEKS) }))
    // Null with no contract, and for a manager who may not see all of the person's branches.
    .output(v.object({ balance: v.nullable(Balance) })),
};
