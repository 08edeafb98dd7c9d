import { auditorProblem, type ExportFormat, PAYROLL_FORMATS } from '@timekeeping/contract';
import { type Sight, UNNAMED_LEAVE } from '../access/withhold.ts';
import { type Bit, bit } from '../db/columns.ts';
import type { Payee } from './coverage.ts';
import type { Sheet } from './sheets.ts';

/** What the maker of a file could see, and so what the file may hold. */
export type FileSight = Record<keyof Sight, Bit>;

export function fileSightOf(sight: Sight, format: ExportFormat): FileSight {
  // Without ids and leave codes, such a file would pay wrongly.
  if (!sight.seesPayrollDetails && PAYROLL_FORMATS.includes(format)) throw auditorProblem('NEEDS_PAYROLL_DETAILS');
  return { seesCoordinates: bit(sight.seesCoordinates), seesPayrollDetails: bit(sight.seesPayrollDetails) };
}

export const isWithin = (file: FileSight, sight: Sight): boolean =>
  (sight.seesCoordinates || !file.seesCoordinates) && (sight.seesPayrollDetails || !file.seesPayrollDetails);

export const withoutPayrollDetails = (member: Payee): Payee => ({ ...member, email: null, payrollId: null });

export async function* withUnnamedLeave(sheets: AsyncIterable<Sheet<Payee>>) {
  for await (const sheet of sheets) {
    yield { ...sheet, leave: sheet.leave.map((day) => ({ ...day, ...UNNAMED_LEAVE })) };
  }
}
