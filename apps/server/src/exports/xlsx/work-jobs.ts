import { HOUR_KINDS } from '@timekeeping/contract';
import { type ExportSource, JOB_HOURS, type JobTotals } from '@timekeeping/service';
import { BELOW_ZERO, belowZero } from './below-zero.ts';
import { duration, text } from './cells.ts';
import type { Worksheet } from './workbook.ts';

const COLUMNS = [
  { heading: 'Job', width: 32 },
  { heading: 'Job code', width: 14 },
  { heading: 'Name', width: 28 },
  { heading: 'Employee number', width: 18 },
  ...JOB_HOURS.map((kind) => ({ heading: HOUR_KINDS[kind].heading, width: 13, style: 'figureHeading' as const })),
  BELOW_ZERO,
];

/** Each job's people and its total, and then the total of all. */
export async function jobsSheet(source: ExportSource, totals: JobTotals): Promise<Worksheet> {
  const lines = (await totals.lines(source)).sort((a, b) => a.job.rank - b.job.rank);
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
      belowZero(hours),
    ]),
    [text(job.name, 'heading'), text(job.code, 'heading'), text('Job total', 'heading'), null, ...sums(people)],
  ]);
  return {
    name: 'Jobs',
    columns: COLUMNS,
    rows: [rows, [[text('Total', 'heading'), null, null, null, ...sums(lines)]]],
  };
}
