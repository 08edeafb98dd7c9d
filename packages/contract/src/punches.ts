import { WEEKDAYS, WORK_STATES } from '@timekeeping/rules';
import * as v from 'valibot';
import { ShiftSpan, Stint } from './days.ts';
import { describeIssue } from './problem.ts';
import { route } from './route.ts';
import {
  AccuracyM,
  ClientId,
  Done,
  Id,
  InstantIn,
  InstantOut,
  Latitude,
  Longitude,
  Note,
  OfMembership,
  PunchType,
  Uuid,
} from './values.ts';
import { Limits } from './working-time.ts';

export const MAX_PUNCHES_PER_UPLOAD = 500;

export const PunchUpload = v.pipe(
  v.object({
    id: Uuid,
    membershipId: Id,
    type: PunchType,
    deviceTime: InstantIn,
    /** How far the device put `deviceTime` past its own clock, to keep swipes in order after that clock went back. */
    aheadMs: v.nullish(v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(1e14))),
    lat: v.nullish(Latitude),
    lng: v.nullish(Longitude),
    accuracyM: v.nullish(AccuracyM),
    mocked: v.nullish(v.boolean()),
    note: v.nullish(Note),
    restart: v.nullish(v.boolean()),
  }),
  v.check(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    'Give both lat and lng, or neither',
  ),
  // The client looks for its answer under its own spelling of the id.
  v.transform((punch) => ({ ...punch, id: punch.id.toLowerCase(), sentId: punch.id })),
);

/** Takes what is not a punch, so that one bad entry gets its own answer and never fails the batch. */
const MalformedPunch = v.pipe(
  v.unknown(),
  v.transform((entry) => ({
    id: v.is(v.object({ id: v.string() }), entry) ? entry.id.slice(0, 64) : null,
    fault: v.safeParse(PunchUpload, entry).issues?.map(describeIssue).join('; ') ?? '',
  })),
);

/** The length is checked first, so that a huge batch is refused before any of it is read. */
export const PunchBatch = v.pipe(
  v.array(v.unknown()),
  v.maxLength(MAX_PUNCHES_PER_UPLOAD, `Send at most ${MAX_PUNCHES_PER_UPLOAD} punches at a time`),
  v.array(v.union([PunchUpload, MalformedPunch])),
);

const PunchResult = v.object({
  id: v.nullable(v.string()),
  state: v.picklist(['counted', 'ignored', 'held', 'refused']),
  /** Why it was held or refused. */
  code: v.optional(v.picklist(['NOT_ALLOWED_NOW', 'NOT_PERMITTED', 'MALFORMED'])),
  message: v.optional(v.string()),
  /** For each stored punch: a compact JWS whose payload is a `Receipt`. */
  receipt: v.optional(v.string()),
});

export const PunchSending = v.object({
  punches: PunchBatch,
  /** The device's clock now, which tells "was offline" from "clock is wrong". */
  sentAt: v.nullish(InstantIn),
});

export const PunchAnswers = v.object({ results: v.array(PunchResult), dataEpoch: v.string() });

const Clock = v.object({
  serverTime: InstantOut,
  /** The person's state across all their branches of the company. */
  state: v.picklist(WORK_STATES),
  /** The running stint, which may be at another of the person's branches. */
  open: v.nullable(
    v.object({
      membershipId: v.string(),
      date: v.string(),
      stint: Stint,
      note: v.nullable(v.string()),
      /** The end of the scheduled shift that the stint is working. */
      shiftEnd: v.nullable(InstantOut),
      /** The job that it is on now, on a day that has any. */
      job: v.optional(v.object({ jobId: v.nullable(v.string()), start: InstantOut })),
    }),
  ),
  lastPunchAt: v.nullable(InstantOut),
  /** The person's punches of the last days, so that a device can tell which of its own are already counted here. */
  recentPunchIds: v.array(v.string()),
  /** This branch's shifts from yesterday to a week ahead, so that Punch has them offline. */
  shifts: v.array(v.object({ ...ShiftSpan.entries, date: v.string() })),
  missingPunchHour: v.number(),
  /** Whether the company keeps any jobs. */
  hasJobs: v.boolean(),
  /** The limits and the person's recent stints at every branch, so that Punch can warn offline. Null with no limits. */
  recentWork: v.nullable(
    v.object({
      limits: v.object({ ...Limits.entries, weekStart: v.picklist(WEEKDAYS) }),
      ended: v.array(v.object({ ...Stint.entries, date: v.string() })),
    }),
  ),
});

export const punches = {
  upload: route('POST', '/punches', 'Store punches; each is judged alone, and sending one again changes nothing')
    .input(PunchSending)
    .output(PunchAnswers),
  setNote: route('PUT', '/punches/{id}/note', 'Set the note on one’s own punch; the latest edit wins')
    .input(v.object({ id: ClientId, note: Note, editedAt: v.optional(InstantIn) }))
    .output(Done),
  clock: route('GET', '/memberships/{membershipId}/clock', 'One’s own state, running stint and coming shifts')
    .input(v.object(OfMembership))
    .output(Clock),
};
