import { foldForSearch, IMPORT_FIELDS, type ImportField } from '@timekeeping/contract';
import type { Kind } from './reading.ts';

/** Each field's usual headings, best first, without case, accents, spaces or punctuation. */
const HEADINGS: Record<Field, string> = {
  email: `workemail workemailaddress email emailaddress employeeemail useremail memberemail primaryemail mail
    emailadresse correo correoelectronico courriel adresseemail`,
  employeeNumber: `employeenumber employeeid employeeno employeenr employeecode empid empno staffnumber staffid
    personnelnumber employeeexportcode accountnumber badgenumber personalnummer numerodeempleado matricule acno userid number`,
  member: 'member',
  name: 'name fullname displayname employeename teammember employee user nombrecompleto',
  firstName: 'firstname givenname forename vorname prenom nombre',
  lastName: 'lastname surname familyname nachname nom apellidos apellido',
  status: 'employmentstatus employeestatus status',
  date: 'startdate shiftstartdate timesheetdate shiftdate indate clockindate punchdate date datum fecha day',
  start: `starttime shiftstarttime timesheetstarttime indatetime intime timein clockintime clockin checkin firstin
    startlocal startdatetime shiftstart start begin from in beginn von kommen entrada inicio debut`,
  endDate: 'enddate shiftenddate outdate clockoutdate stopdate',
  end: `endtime shiftendtime timesheetendtime outdatetime outtime timeout clockouttime clockout checkout lastout endlocal
    enddatetime shiftend finishtime stoptime end finish stop to out ende bis gehen salida fin`,
  breakStart: 'breakstart breakstarttime mealbreakstart mealstart lunchstart lunchout mealout breakout',
  breakEnd: 'breakend breakendtime mealbreakend mealend lunchend lunchin mealin breakin',
  break: `breakmin breakmins breakminutes unpaidbreak unpaidbreaks unpaidbreakmin unpaidbreakminutes breakh breakhours
    totalmealbreak mealbreak mealbreaktotal breakduration break pause pausemin descanso
    pausa pausas pausen pauses`,
  duration: `durationh duration durationdecimal scheduledhours timesheettotaltime totaltime totalhours worked hours
    dauer stunden horas duree heures trabajado gearbeitet travaille`,
  time: 'time timestamp datetime punchtime devicetime uhrzeit hora heure',
  type: `type punchtype clocktype checktype entrytype eventtype direction inout inoutmode punchstate attendancestatus event
    action state status`,
};

export type Field = ImportField;
/** Which column, counting from 0, holds each field. */
export type Columns = Partial<Record<Field, number>>;

const NAMES = new Map(Object.entries(HEADINGS).map(([field, names]) => [field, names.split(/\s+/)]));

/** A break that is overlooked would be paid, so its many other headings are told by their parts. */
const ANY_BREAK =
  /^(timesheet|total|unpaid)*(meal|lunch|(meal|lunch)?break)s?(time|length|duration|total|unpaid|h|hrs?|hours?|mins?|minutes)*$/;

/** Drops remarks in square brackets, as in "Email Address [Required]". A "#" alone counts rows, not people. */
export const keyOf = (heading: string) =>
  foldForSearch(heading.slice(0, 80))
    .replace(/\[.*?\]/g, '')
    .replace(/(?<=\w.*)#|#(?=.*\w)/, 'number')
    .replace(/[^\p{Letter}\d]/gu, '');

export function recognise(kind: Kind, headings: readonly string[]): Columns {
  const keys = headings.map(keyOf);
  const found = IMPORT_FIELDS[kind].map((field) => {
    const usual = NAMES.get(field)?.find((candidate) => keys.includes(candidate));
    const name = usual ?? (field === 'break' ? keys.find((key) => ANY_BREAK.test(key)) : undefined);
    return [field, name && keys.indexOf(name)] as const;
  });
  return Object.fromEntries(found.filter(([, index]) => index !== undefined));
}

/** Columns that repeat the heading of a time, as a card's second "In" or "Out 2" does. No field reads them. */
export function furtherTimes(headings: readonly string[], columns: Columns): number[] {
  const stems = headings.map((heading) => keyOf(heading).replace(/\d/g, ''));
  const { start, end, time, breakStart, breakEnd } = columns;
  const read = new Set([start, end, time, breakStart, breakEnd].map((column) => stems[column ?? -1]));
  const taken = new Set(Object.values(columns));
  return stems.flatMap((stem, column) => (stem && read.has(stem) && !taken.has(column) ? column : []));
}

/** What these columns lack for their kind of file, in a sentence; null if nothing. */
export function lacking(kind: Kind, columns: Columns): string | null {
  const has = (...fields: Field[]) => fields.some((field) => columns[field] !== undefined);
  if (kind === 'punches' && has('duration') && !has('start', 'time')) {
    return 'The file has hours but no clock times, so it cannot become punches. Export it with start and end times.';
  }
  if (!has('email', 'employeeNumber', 'member')) return 'No column holds an e-mail address or an employee number.';
  if (kind === 'members') return has('name', 'firstName', 'lastName', 'email') ? null : 'No column holds a name.';
  if (kind === 'punches' && !has('start') && has('time', 'date')) return null;
  return has('start') && has('end') ? null : 'The file needs a column for the start and one for the end.';
}
