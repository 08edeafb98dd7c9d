import * as v from 'valibot';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Done, Id, InCompany, InstantOut, LocalDate, PunchType, text } from './values.ts';

export const erpProblem = problems({
  ERP_NOT_HTTPS: [400, 'Use an address that starts with https://.'],
  ERP_PRIVATE_ADDRESS: [400, 'That address is on a private network. Only the server’s operator can allow those.'],
  ERP_NOT_CONNECTED: [409, 'Connect an ERP first.'],
});

export const ERP_LOG_KEPT_DAYS = 30;
/** Counting stops here, so that a long backlog costs no more than a short one. */
export const MAX_ERP_COUNT = 10_000;

/** `superseded` is an error that no longer matters, since a later version of the record got through. */
export const ERP_STATES = ['pending', 'retrying', 'sent', 'error', 'superseded'] as const;
/** Why a request got no answer. */
export const ERP_FAILURES = ['timeout', 'unreachable', 'certificate', 'not_allowed', 'secret_lost'] as const;

const ADDRESS_MESSAGE = 'Enter an address like https://erp.example.com/hours';

export const ErpAddress = v.object({
  url: v.pipe(
    text(2000),
    v.url(ADDRESS_MESSAGE),
    v.regex(/^https?:\/\/[^\s/\\]\S*$/i, ADDRESS_MESSAGE),
    v.check((url) => !/^[^/]*\/\/[^/?#]*@/.test(url), 'Leave out the user and password: each request is signed'),
  ),
});
export const ErpResend = v.object({ from: LocalDate });

const Attempt = { httpStatus: v.nullable(v.number()), failure: v.nullable(v.picklist(ERP_FAILURES)) };

const LogEntry = v.object({
  /** The request's `webhook-id`. */
  id: v.string(),
  externalId: v.string(),
  version: v.number(),
  name: v.string(),
  date: v.string(),
  /** Null for a day. */
  punchType: v.nullable(PunchType),
  voided: v.boolean(),
  state: v.picklist(ERP_STATES),
  attempts: v.number(),
  ...Attempt,
  queuedAt: InstantOut,
  retryAt: v.nullable(InstantOut),
});

const Connection = v.object({
  kind: v.literal('webhook'),
  url: v.string(),
  counts: v.object({ pending: v.number(), retrying: v.number(), error: v.number() }),
  lastSentAt: v.nullable(InstantOut),
  /** Existing records are still being queued. */
  resending: v.boolean(),
});

const PATH = '/companies/{companyId}/erp';
const OfCompany = v.object(InCompany);

export const erp = {
  get: route('GET', PATH, 'The company’s ERP, and how sending goes')
    .input(OfCompany)
    .output(v.object({ connection: v.nullable(Connection) })),
  connect: route('PUT', PATH, 'Set the ERP’s address. The answer shows a new signing secret, once')
    .input(
      v.object({
        ...InCompany,
        kind: v.literal('webhook', 'Use webhook'),
        ...ErpAddress.entries,
        keepSecret: v.optional(v.boolean(), false),
      }),
    )
    .output(v.object({ secret: v.nullable(v.string()) })),
  disconnect: route('DELETE', PATH, 'Stop sending, and drop the queue and the log').input(OfCompany).output(Done),
  log: route('GET', `${PATH}/log`, 'Queued and sent records, newest first')
    .input(v.object({ ...InCompany, state: v.optional(v.picklist(ERP_STATES)), after: v.optional(Id) }))
    .output(v.object({ entries: v.array(LogEntry), next: v.nullable(v.string()) })),
  replay: route('POST', `${PATH}/replay`, 'Try one failed record again now, or with no id all of them')
    .input(v.object({ ...InCompany, id: v.optional(Id) }))
    .output(v.object({ count: v.number() })),
  test: route('POST', `${PATH}/test`, 'Send a signed test record, and tell how the ERP answered')
    .input(OfCompany)
    .output(v.object({ accepted: v.boolean(), ...Attempt })),
  resend: route('POST', `${PATH}/resend`, 'Send the punches and days that exist from a date on')
    .input(v.object({ ...InCompany, ...ErpResend.entries }))
    .output(Done),
};
