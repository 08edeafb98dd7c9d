import { DAY, isLocalDate, isTimeZone, PUNCH_TYPES, parseInstant, ROLES } from '@timekeeping/rules';
import * as v from 'valibot';

// PostgreSQL cannot store NUL, and UTF-8 cannot store half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const text = (maxLength: number) =>
  v.pipe(
    v.string('Enter some text'),
    v.maxLength(maxLength, `Use at most ${maxLength} characters`),
    v.check((value) => !UNSTORABLE.test(value), 'Remove the unreadable characters'),
    v.trim(),
  );

export const wholeNumber = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
};

/** Ids are UUIDs, which some languages print in upper case. */
export const Id = v.pipe(text(64), v.nonEmpty('Choose one'), v.toLowerCase());
export const Uuid = v.pipe(v.string('Use a UUID'), v.uuid('Use a UUID'));
/** An id that the client makes, so that sending it again changes nothing. */
export const ClientId = v.pipe(Uuid, v.toLowerCase());
export const Secret = v.pipe(text(200), v.nonEmpty('The link is incomplete'));

export const Name = v.pipe(text(120), v.nonEmpty('Enter a name'));
export const Email = v.pipe(text(254), v.toLowerCase(), v.rfcEmail('Enter an e-mail address, like ana@example.com'));
export const NOTE_MAX_LENGTH = 500;
export const Note = text(NOTE_MAX_LENGTH);
export const Reason = v.pipe(text(500), v.minLength(5, 'Give a reason of at least 5 characters'));

export const Role = v.picklist(ROLES, `Use one of ${ROLES.join(', ')}`);
export const RoleOrAuditor = v.picklist([...ROLES, 'auditor']);
export const PunchType = v.picklist(PUNCH_TYPES, `Use one of ${PUNCH_TYPES.join(', ')}`);

// A phone whose clock has been reset says 1970, which west of Greenwich begins on the day before.
const isUsableDate = (date: string) => isLocalDate(date) && date >= '1969-12-31' && date < '3000';

export const LocalDate = v.pipe(
  v.string('Choose a date'),
  v.isoDate('Use a date like 2026-03-02'),
  v.check(isUsableDate, 'That date does not exist'),
);
export const LocalTime = v.pipe(v.string('Choose a time'), v.isoTime('Use a time like 09:30'));
export const TimeZone = v.pipe(text(64), v.check(isTimeZone, 'Use a time zone like Europe/Madrid'));
/** Such as `de`, `en-GB` or `en-US-u-hc-h12`. One that the server does not have gives English. */
export const LanguageTag = v.optional(text(35), 'en');

/** A reset clock starts at local midnight, which east of Greenwich is still 1969 in UTC. */
const EARLIEST_INSTANT = -DAY;
const INSTANT_MESSAGE = 'Use an ISO 8601 time with an offset, like 2026-03-02T08:58:11Z';
/** ISO 8601 on the wire, milliseconds in the service. */
export const InstantIn = v.pipe(
  v.string(INSTANT_MESSAGE),
  v.metadata({ format: 'date-time' }),
  v.maxLength(100, INSTANT_MESSAGE),
  v.transform(parseInstant),
  v.check((instant) => instant >= EARLIEST_INSTANT && instant < Date.UTC(3000, 0), INSTANT_MESSAGE),
);
/** Milliseconds in the service, ISO 8601 on the wire. */
export const InstantOut = v.pipe(
  v.number(),
  v.transform((instant) => new Date(instant).toISOString()),
  v.string(),
  v.metadata({ format: 'date-time' }),
);

const between = (min: number, max: number) => {
  const message = `Enter a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
};
export const Latitude = between(-90, 90);
export const Longitude = between(-180, 180);
export const AccuracyM = between(0, 40_000_000);
export const RadiusM = wholeNumber(50, 2000);

export const Done = v.object({ ok: v.literal(true) });
export const Created = v.object({ id: v.string() });

export const InCompany = { companyId: Id };
export const OfMembership = { membershipId: Id };
