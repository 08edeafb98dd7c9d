import { ALL_KINDS, fill, HOUR_KINDS } from '@timekeeping/contract';
import { formatMinutes, type Minutes, totalsOf } from '@timekeeping/rules';
import { type ExportSource, hasRecords, type SignableSheet, signableDetails } from '@timekeeping/service';
import { addLeaveTable } from './leave.ts';
import { type Lines, linesIn, oneLine } from './lines.ts';
import { type Column, Pages, WIDTH } from './pages.ts';
import { pdfWords, type Words } from './words.ts';

const DATE_WIDTH = 66;
const HOURS_WIDTH = 47;

function addHours(pages: Pages, words: Words, lines: Lines, { days, adjustments }: SignableSheet) {
  const all = [...adjustments, ...days];
  const kinds = ALL_KINDS.filter((kind) => !HOUR_KINDS[kind].optional || all.some((minutes) => minutes[kind] !== 0));
  const figures = (minutes: Minutes) => kinds.map((kind) => (minutes[kind] ? formatMinutes(minutes[kind]) : '–'));
  const total = totalsOf(all);
  pages.table(
    [
      { heading: words.date, width: DATE_WIDTH },
      { heading: words.intervals, width: WIDTH - DATE_WIDTH - kinds.length * HOURS_WIDTH },
      ...kinds.map((kind): Column => ({ heading: words.kinds[kind], width: HOURS_WIDTH, align: 'right' })),
    ],
    [
      ...adjustments.map((day) => ({ cells: [lines.dayName(day.date), words.adjustment, ...figures(day)] })),
      ...days.map((day) => ({ cells: [lines.dayName(day.date), lines.intervals(day), ...figures(day)] })),
      {
        look: 'strong',
        cells: [words.total, all.length > 0 ? '' : words.noHours, ...kinds.map((kind) => formatMinutes(total[kind]))],
      },
    ],
  );
}

function addCorrections(pages: Pages, words: Words, lines: Lines, { corrections }: SignableSheet) {
  if (corrections.length === 0) return;
  pages.skip(12);
  pages.makeRoom(70);
  pages.paragraph(words.corrections, 'heading');
  pages.table(
    [
      { heading: words.date, width: DATE_WIDTH },
      { heading: words.change, width: 115 },
      { heading: words.reason, width: 125 },
      { heading: words.whoAndWhen, width: WIDTH - DATE_WIDTH - 240 },
    ],
    corrections.map((correction) => ({ cells: lines.correction(correction) })),
  );
}

/** A timesheet for each person and branch. A file of one member has theirs even if it is empty. */
export async function* pdfTimesheets(source: ExportSource): AsyncGenerator<Uint8Array> {
  const { request, members, rules, branchName } = source;
  const words = pdfWords(request.language);
  const { companyName, lockedAt, detailsOf } = await signableDetails(source);
  const asOf = lockedAt ?? request.createdAt;
  const pages = new Pages({ lang: words.locale, info: { Title: words.title, CreationDate: new Date(asOf) } });
  const linesAt = new Map([...rules].map(([id, { timeZone }]) => [id, linesIn(words, timeZone)]));
  let isEmpty = true;

  for await (const figures of source.sheets) {
    if (!hasRecords(figures) && members.length > 1) continue;
    const sheet = await detailsOf(figures);
    const { name, employeeNumber, branchId } = sheet.member;
    const lines = linesAt.get(branchId) as Lines;
    const period = `${lines.fullDate(request.from)} – ${lines.fullDate(request.to)}`;
    const standing = fill(lockedAt === null ? words.notLocked : words.locked, { when: lines.moment(asOf) });
    const facts = [
      employeeNumber && fill(words.employeeNumber, { number: employeeNumber }),
      fill(words.timesIn, { zone: sheet.timeZone.replaceAll('_', ' ') }),
      standing,
    ];

    pages.begin((page) => [oneLine(name), period, fill(words.page, { page })].join(' · '));
    pages.paragraph(oneLine(`${companyName} · ${branchName(branchId)}`), 'muted');
    pages.paragraph(oneLine(name), 'title');
    pages.paragraph(`${words.title} · ${period}`, 'heading');
    pages.paragraph(oneLine(facts.filter(Boolean).join(' · ')), 'muted');
    pages.skip(10);
    addHours(pages, words, lines, sheet);
    addLeaveTable(pages, words, lines, figures);
    addCorrections(pages, words, lines, sheet);
    pages.signatures([words.workerSigns, words.employerSigns]);
    isEmpty = false;
    for (let bytes = pages.document.read(); bytes; bytes = pages.document.read()) yield bytes as Buffer;
  }

  if (isEmpty) {
    pages.begin((page) => fill(words.page, { page }));
    pages.paragraph(words.noHours, 'body');
  }
  pages.document.end();
  yield* pages.document as AsyncIterable<Buffer>;
}
