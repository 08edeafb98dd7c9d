import { HOUR_KINDS, hasColumn, type PaidKind, type SummaryField } from '@timekeeping/contract';
import { BYTE_ORDER_MARK, csvLines } from '../csv.ts';
import type { PersonTotal } from '../person-totals.ts';
import type { ExportSource } from '../source.ts';
import { decimalHours, paidKindsOf, peopleToPay, requirePayrollIds } from './hours.ts';

function cellOf({ request, branchName }: ExportSource, person: PersonTotal, field: SummaryField, kind: PaidKind) {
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
      return request.settings.payCodes[kind] || HOUR_KINDS[kind].heading;
    case 'hours':
      return decimalHours(person.minutes[kind]);
    default:
      return decimalHours(person.minutes[field]);
  }
}

/** Decimal hours for each person, in the columns that an admin has set. */
export async function* summary(source: ExportSource): AsyncGenerator<string> {
  const { columns } = source.request.settings;
  const people = await peopleToPay(source);
  if (hasColumn(columns, 'payrollId')) requirePayrollIds(source, people);
  else if (hasColumn(columns, 'employeeNumber') && !hasColumn(columns, 'name')) {
    source.notices.add(
      'no_employee_number',
      people.filter(({ employeeNumber }) => !employeeNumber),
    );
  }
  source.notices.stopIfRefused();

  const linesEach = hasColumn(columns, 'payCode') ? undefined : 1;
  const linesOf = (person: PersonTotal) =>
    paidKindsOf(person)
      .slice(0, linesEach)
      .map((kind) => columns.map(({ field }) => cellOf(source, person, field, kind)));
  yield BYTE_ORDER_MARK + csvLines([columns.map(({ heading }) => heading), ...people.flatMap(linesOf)]);
}
