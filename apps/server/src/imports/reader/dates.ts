import { foldForSearch } from '@timekeeping/contract';
import { addDays, isLocalDate, type LocalDate } from '@timekeeping/rules';
import { type DateOrder, quoted, Unreadable } from './reading.ts';

const MONTHS = new Map<string, number>();
for (const language of ['en', 'es', 'de', 'fr']) {
  for (const style of ['long', 'short'] as const) {
    const format = new Intl.DateTimeFormat(language, { month: style, timeZone: 'UTC' });
    for (let month = 1; month <= 12; month++) {
      MONTHS.set(foldForSearch(format.format(Date.UTC(2000, month - 1))).replace('.', ''), month);
    }
  }
}

const YEAR_FIRST = /^(\d{4})([-/.]?)(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const NAMED = /^(?:([a-z]+)\.? (\d\d?)|(\d\d?)\.?[- /]?([a-z]+)\.?),?[- /](\d{4}|\d\d)$/;
/** A date as a spreadsheet shows it once it has lost its format. */
const SERIAL = /^[2-7]\d{4}$/;

/** Without a weekday, ordinal endings and "of". */
const plain = (text: string) =>
  foldForSearch(text)
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/ (of|de) /g, ' ');

/** The order that a file's own dates prove, if they prove one and only one. */
export function provenOrder(texts: Iterable<string>): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const text of texts) {
    const [, first, , second] = YEAR_LAST.exec(plain(text)) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) orders.add('dmy');
    if (Number(second) > 12 && Number(first) <= 12) orders.add('mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

function partsOf(text: string, order: DateOrder | undefined) {
  const [, year, , month, day] = YEAR_FIRST.exec(text) ?? [];
  if (year && (/\D/.test(text) || text.length === 8)) return [year, month, day];

  const [, nameFirst, dayAfter, dayFirst, nameAfter, namedYear] = NAMED.exec(text) ?? [];
  if (namedYear) return [namedYear, MONTHS.get(nameFirst ?? nameAfter ?? ''), dayAfter ?? dayFirst];

  const [, first, mark, second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (!lastYear) return [];
  // Nobody writes the month first with full stops.
  const known = order ?? (mark === '.' || Number(first) === Number(second) ? 'dmy' : undefined);
  if (known) return known === 'dmy' ? [lastYear, second, first] : [lastYear, first, second];
  throw new Unreadable(
    `The file does not show whether ${quoted(text)} has the day or the month first. Choose the date order.`,
    {
      asks: 'dateOrder',
    },
  );
}

export function readDate(text: string, order: DateOrder | undefined): LocalDate {
  if (SERIAL.test(text)) return addDays('1899-12-30', Number(text));
  const [year = '', month = '', day = ''] = partsOf(plain(text), order).map((part) => `${part ?? ''}`);
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isLocalDate(date) || date < '1970' || date >= '3000')
    throw new Unreadable(`${quoted(text)} is not a date. Write it like 2026-03-02.`);
  return date;
}
