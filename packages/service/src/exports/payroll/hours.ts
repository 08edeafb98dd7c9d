import { HOUR_KINDS, isPlainCode, PAID_KINDS, type PaidKind, PREMIUM_KINDS } from '@timekeeping/contract';
import { isErased, selectRequests } from '../../privacy/requests.ts';
import { addToPerson, type PersonTotal } from '../person-totals.ts';
import type { ExportSource } from '../source.ts';

/** Call it once, on the summed minutes: three days of 20 minutes are 1.00, not 0.99. */
export const hundredthsOf = (minutes: number): number => Math.round((minutes * 100) / 60);
export const formatHundredths = (hundredths: number): string => (hundredths / 100).toFixed(2);
export const decimalHours = (minutes: number): string => formatHundredths(hundredthsOf(minutes));

const paidKindsOf = ({ minutes }: PersonTotal): PaidKind[] => PAID_KINDS.filter((kind) => minutes[kind] !== 0);

/** A premium with no pay code is one that the company does not pay. */
export const premiumsPaid = ({ request }: ExportSource) =>
  PREMIUM_KINDS.filter((kind) => request.settings.payCodes[kind]);

/** Each pay code under which a person has hours, with its minutes: their work, its premiums, then their leave. */
export const codedMinutes = (source: ExportSource, person: PersonTotal): [string, number][] => [
  ...[...PAID_KINDS, ...premiumsPaid(source)]
    .filter((kind) => person.minutes[kind] !== 0)
    .map((kind): [string, number] => [
      source.request.settings.payCodes[kind] || HOUR_KINDS[kind].heading,
      person.minutes[kind],
    ]),
  ...person.leave,
];

/** Blank for someone who has only leave, whose usual hours a zero could wipe. */
export const workedHours = (person: PersonTotal, kind: PaidKind): string =>
  paidKindsOf(person).length > 0 ? decimalHours(person.minutes[kind]) : '';

export const leaveHours = ({ leave }: PersonTotal, code: string): string => decimalHours(leave.get(code) ?? 0);

/** Erasure takes a person's numbers for good, and a refusal would then stop everyone else's pay. */
async function leaveOutErased({ db, request, notices }: ExportSource, totals: Map<string, PersonTotal>) {
  const requests = await selectRequests(db).where('r.companyId', '=', request.companyId).execute();
  const ids = requests.filter(isErased).map(({ personId }) => personId);
  notices.add(
    'erased_left_out',
    ids.flatMap((id) => totals.get(id) ?? []),
  );
  for (const id of ids) totals.delete(id);
}

/** Someone with nothing to be paid is left out: a line of zeros could wipe a salaried person's usual hours. */
export async function peopleToPay(source: ExportSource, { byId = true } = {}): Promise<PersonTotal[]> {
  const { sheets, notices } = source;
  const totals = new Map<string, PersonTotal>();
  for await (const sheet of sheets) addToPerson(totals, sheet);
  for (const [personId, person] of totals) if (codedMinutes(source, person).length === 0) totals.delete(personId);
  if (byId) await leaveOutErased(source, totals);
  const people = [...totals.values()];
  notices.add(
    'negative_hours',
    people.filter((person) => codedMinutes(source, person).some(([, minutes]) => minutes < 0)),
  );
  return people;
}

export function requirePayrollIds({ notices }: ExportSource, people: PersonTotal[]): void {
  const uses = new Map<string | null, number>();
  for (const { payrollId } of people) uses.set(payrollId, (uses.get(payrollId) ?? 0) + 1);
  notices.add(
    'no_payroll_id',
    people.filter(({ payrollId }) => !payrollId),
  );
  notices.add(
    'shared_payroll_id',
    people.filter(({ payrollId }) => payrollId && uses.get(payrollId) !== 1),
  );
  notices.add(
    'unusable_payroll_id',
    people.filter(({ payrollId }) => payrollId && !isPlainCode(payrollId)),
  );
}

/** Codes are the customer's own, so none is guessed. Only a kind of which someone has hours needs one. */
export function requirePayCodes({ notices, request }: ExportSource, people: PersonTotal[], kinds: PaidKind[]): void {
  const uncoded = kinds.filter(
    (kind) => !request.settings.payCodes[kind] && people.some(({ minutes }) => minutes[kind]),
  );
  notices.add(
    'no_pay_code',
    uncoded.map((kind) => ({ name: HOUR_KINDS[kind].heading })),
  );
}
