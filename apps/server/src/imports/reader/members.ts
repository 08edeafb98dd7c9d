import { Email, Name, PersonNumber } from '@timekeeping/contract';
import * as v from 'valibot';
import { quoted, type Rows, Unreadable } from './reading.ts';
import type { Cells } from './table.ts';

function checked<Output>(
  schema: v.GenericSchema<string | null, Output> | v.GenericSchema<string, Output>,
  cell: string,
): Output {
  const { success, output, issues } = v.safeParse(schema, cell);
  if (!success) throw new Unreadable(`${quoted(cell)}: ${issues[0].message}.`);
  return output;
}

const NOTHING = /^(|-|n\/a|none|null)$/i;

/** Also as a mail program writes it: "Ana Ruiz <ana@example.com>". */
const emailIn = (cell: string) =>
  NOTHING.test(cell) ? null : checked(Email, cell.replace(/^mailto:|^[^<]*<|>$/gi, ''));

function numberIn(cell: string) {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    throw new Unreadable(`A spreadsheet has shortened the number ${quoted(cell)}. Store it as text.`);
  }
  return NOTHING.test(cell) ? null : checked(PersonNumber, cell);
}

const nobody = () => new Unreadable('The row has neither an e-mail address nor an employee number.');

/** Whose row it is. */
export function memberIn(cells: Cells): string {
  const either = cells('member');
  const member =
    emailIn(cells('email')) ?? (either.includes('@') ? emailIn(either) : numberIn(cells('employeeNumber') || either));
  if (!member) throw nobody();
  return member;
}

const HAS_LEFT = /^(terminated|suspended|inactive|archived|deactivated|disabled|deleted|former)\b/i;

/** Reads members' rows one by one, and remembers who has been. */
export function memberReader() {
  const seen = new Map<string, { line: number; row: string }>();
  return (cells: Cells, line: number): Rows['members'][] => {
    const [email, employeeNumber] = [emailIn(cells('email')), numberIn(cells('employeeNumber'))];
    if (!email && !employeeNumber) throw nobody();
    if (HAS_LEFT.test(cells('status'))) {
      throw new Unreadable(
        `The status is ${quoted(cells('status'))}. Delete the row, or the status if they should join.`,
      );
    }
    const [first, last] = [cells('firstName'), cells('lastName')];
    // In German, "Name" beside "Vorname" is the surname.
    const whole = cells('name').includes(first) && !(first && last) ? cells('name') : '';
    const member = {
      email,
      name: checked(Name, whole || `${first} ${last || cells('name')}`.trim() || (email ?? '')),
      employeeNumber,
    };

    const row = JSON.stringify(member);
    const keys = [email, employeeNumber].filter((key) => key !== null);
    for (const key of keys) {
      const earlier = seen.get(key);
      if (earlier?.row === row) return [];
      if (earlier) throw new Unreadable(`${quoted(key)} is also on line ${earlier.line}, with other details.`);
    }
    for (const key of keys) seen.set(key, { line, row });
    return [member];
  };
}
