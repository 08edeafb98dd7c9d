import { type ExportSource, JOB_HOURS, type JobTotals } from '@timekeeping/service';
import { belowZero } from './below-zero.ts';
import { duration, text } from './cells.ts';
import { columnsIn, type XlsxWords } from './columns.ts';
import type { Worksheet } from './workbook.ts';

/** Each job's people and its total, and then the total of all. */
export async function jobsSheet(source: ExportSource, words: XlsxWords, totals: JobTotals): Promise<Worksheet> {
  const lines = (await totals.lines(source, words.noJob)).sort((a, b) => a.job.rank - b.job.rank);
  const sums = (some: typeof lines) =>
    JOB_HOURS.map((kind) =>
      duration(
        some.reduce((sum, { hours }) => sum + hours[kind], 0),
        'total',
      ),
    );
  const byJob = new Map(lines.map(({ job }) => [job, [] as typeof lines]));
  for (const line of lines) byJob.get(line.job)?.push(line);
  const rows = [...byJob].flatMap(([job, people]) => [
    ...people.map(({ person, hours }) => [
      ...[job.name, job.code, person.name, person.employeeNumber].map((value) => text(value)),
      ...JOB_HOURS.map((kind) => duration(hours[kind])),
      belowZero(words, hours),
    ]),
    [text(job.name, 'heading'), text(job.code, 'heading'), text(words.jobTotal, 'heading'), null, ...sums(people)],
  ]);
  return {
    name: words.sheets.jobs,
    columns: columnsIn(words).jobs,
    rows: [rows, [[text(words.total, 'heading'), null, null, null, ...sums(lines)]]],
  };
}
