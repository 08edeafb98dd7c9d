import { hasColumn, type SummaryField } from '@timekeeping/contract';
import { leaveCodesOf } from '../../leave/for-files.ts';
import { BYTE_ORDER_MARK, csvLines } from '../csv.ts';
import type { PersonTotal } from '../person-totals.ts';
import type { ExportSource } from '../source.ts';
import { codedMinutes, decimalHours, leaveHours, peopleToPay, requirePayrollIds } from './hours.ts';

function cellOf(
  { request, branchName }: ExportSource,
  person: PersonTotal,
  field: SummaryField,
  [code, minutes]: [string, number],
) {
  switch (field) {
    case 'employeeNumber':
    case 'payrollId':
    case 'name':
    case 'email':
      return person[field] ?? '';
    case 'branches':
      return person.branchIds.map(branchName).join('; ');
    case 'from':
    case 'to':
      return request[field];
    case 'payCode':
      return code;
    case 'hours':
      return decimalHours(minutes);
    default:
      return decimalHours(person.minutes[field]);
  }
}

/** Decimal hours for each person, in the columns that an admin has set. */
export async function* summary(source: ExportSource): AsyncGenerator<string> {
  const { columns } = source.request.settings;
  const byNumber = hasColumn(columns, 'employeeNumber') && !hasColumn(columns, 'name');
  const people = await peopleToPay(source, { byId: byNumber || hasColumn(columns, 'payrollId') });
  if (hasColumn(columns, 'payrollId')) requirePayrollIds(source, people);
  else if (byNumber) {
    source.notices.add(
      'no_employee_number',
      people.filter(({ employeeNumber }) => !employeeNumber),
    );
  }
  source.notices.stopIfRefused();

  const linesEach = hasColumn(columns, 'payCode') ? undefined : 1;
  // With one line for each person, leave follows the set columns, in one for each code.
  const leaveCodes = linesEach ? leaveCodesOf(people) : [];
  const linesOf = (person: PersonTotal) =>
    codedMinutes(source, person)
      .slice(0, linesEach)
      .map((coded) => [
        ...columns.map(({ field }) => cellOf(source, person, field, coded)),
        ...leaveCodes.map((code) => leaveHours(person, code)),
      ]);
  yield BYTE_ORDER_MARK +
    csvLines([[...columns.map(({ heading }) => heading), ...leaveCodes], ...people.flatMap(linesOf)]);
}
