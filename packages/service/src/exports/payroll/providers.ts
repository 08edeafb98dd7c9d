// These files are read by a program, for which a byte-order mark would spoil the first heading.

import { PAID_KINDS, type PaidKind, type PayrollSettings } from '@timekeeping/contract';
import { leaveCodesOf } from '../../leave/for-files.ts';
import { csvLines } from '../csv.ts';
import type { ExportSource } from '../source.ts';
import {
  codedMinutes,
  decimalHours,
  formatHundredths,
  hundredthsOf,
  leaveHours,
  peopleToPay,
  premiumsPaid,
  requirePayCodes,
  requirePayrollIds,
  workedHours,
} from './hours.ts';
import { splitName } from './names.ts';

const GUSTO_COLUMNS: Record<PaidKind, string> = {
  regularMin: 'regular_hours',
  overtimeMin: 'overtime_hours',
  doubleTimeMin: 'double_overtime_hours',
};

export async function* gusto(source: ExportSource): AsyncGenerator<string> {
  const people = await peopleToPay(source);
  requirePayrollIds(source, people);
  source.notices.add(
    'name_not_split',
    people.filter(({ name }) => !splitName(name)),
  );
  const leaveCodes = leaveCodesOf(people);
  source.notices.add(
    'leave_columns',
    leaveCodes.map((name) => ({ name })),
  );
  const premiums = premiumsPaid(source);
  source.notices.stopIfRefused();
  yield csvLines([
    [
      'last_name',
      'first_name',
      'title',
      'gusto_employee_id',
      ...PAID_KINDS.map((kind) => GUSTO_COLUMNS[kind]),
      ...premiums.map((kind) => source.request.settings.payCodes[kind]),
      ...leaveCodes,
    ],
    ...people.map((person) => [
      ...(splitName(person.name) ?? [person.name, '']),
      '',
      person.payrollId ?? '',
      // Zero, not blank: Gusto keeps what it has for a blank, which would be the overtime of an earlier upload.
      ...PAID_KINDS.map((kind) => workedHours(person, kind)),
      ...premiums.map((kind) => decimalHours(person.minutes[kind])),
      ...leaveCodes.map((code) => leaveHours(person, code)),
    ]),
  ]);
}

const ADP_CODED_KINDS = PAID_KINDS.filter((kind) => kind !== 'regularMin' && kind !== 'overtimeMin');

export const adpFileName = ({ adpCompanyCode }: PayrollSettings) => `PR${adpCompanyCode.padEnd(3, '_')}EPI.csv`;

export async function* adp(source: ExportSource): AsyncGenerator<string> {
  const { adpCompanyCode, payCodes } = source.request.settings;
  const people = await peopleToPay(source);
  if (!adpCompanyCode) source.notices.add('no_company_code', [{ name: 'ADP' }]);
  requirePayCodes(source, people, ADP_CODED_KINDS);
  requirePayrollIds(source, people);
  source.notices.stopIfRefused();
  const leaveCodes = leaveCodesOf(people);
  const codedKinds = [...ADP_CODED_KINDS, ...premiumsPaid(source)];
  const coded = (code: string, minutes = 0) => (minutes ? [code, decimalHours(minutes)] : ['', '']);
  const batchId = source.request.to.replaceAll('-', '');
  yield csvLines([
    [
      'Co Code',
      'Batch ID',
      'File #',
      'Reg Hours',
      'O/T Hours',
      ...[...codedKinds, ...leaveCodes].flatMap(() => ['Hours 3 Code', 'Hours 3 Amount']),
    ],
    ...people.map((person) => [
      adpCompanyCode,
      batchId,
      person.payrollId ?? '',
      workedHours(person, 'regularMin'),
      workedHours(person, 'overtimeMin'),
      ...codedKinds.flatMap((kind) => coded(payCodes[kind], person.minutes[kind])),
      ...leaveCodes.flatMap((code) => coded(code, person.leave.get(code))),
    ]),
  ]);
}

const PAYCHEX_MAX_HUNDREDTHS = 99_999;

/** What does not fit on one line goes on the next. */
function paychexAmounts(hundredths: number): number[] {
  const first = Math.sign(hundredths) * Math.min(Math.abs(hundredths), PAYCHEX_MAX_HUNDREDTHS);
  return first === hundredths ? [first] : [first, ...paychexAmounts(hundredths - first)];
}

export async function* paychex(source: ExportSource): AsyncGenerator<string> {
  const { paychexClientId } = source.request.settings;
  const people = await peopleToPay(source);
  if (!paychexClientId) source.notices.add('no_company_code', [{ name: 'Paychex' }]);
  requirePayCodes(source, people, PAID_KINDS);
  requirePayrollIds(source, people);
  source.notices.stopIfRefused();
  yield csvLines([
    ['Client ID', 'Worker ID', 'Org', 'Job Number', 'Pay Component', 'Rate', 'Rate Number', 'Hours'],
    ...people.flatMap((person) =>
      codedMinutes(source, person).flatMap(([code, minutes]) =>
        paychexAmounts(hundredthsOf(minutes)).map((amount) => [
          paychexClientId,
          person.payrollId ?? '',
          '',
          '',
          code,
          '',
          '',
          formatHundredths(amount),
        ]),
      ),
    ),
  ]);
}
