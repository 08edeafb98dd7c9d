import { formatMinutes, type JobShare, jobShares } from '@timekeeping/rules';
import { partsOfCompany } from '../companies/parts.ts';
import { fromJson } from '../db/columns.ts';
import { BYTE_ORDER_MARK, csvLines } from '../exports/csv.ts';
import type { ExportSource, PayeeSheet } from '../exports/source.ts';

export const JOB_HOURS = ['workedMin', 'regularMin', 'overtimeMin', 'doubleTimeMin'] as const;
type JobHours = Record<(typeof JOB_HOURS)[number], number>;
const NO_HOURS: JobHours = { workedMin: 0, regularMin: 0, overtimeMin: 0, doubleTimeMin: 0 };

const plus = (total: JobHours, { minutes, overtimeMin, doubleTimeMin }: JobShare): JobHours => ({
  workedMin: total.workedMin + minutes,
  regularMin: total.regularMin + minutes - overtimeMin - doubleTimeMin,
  overtimeMin: total.overtimeMin + overtimeMin,
  doubleTimeMin: total.doubleTimeMin + doubleTimeMin,
});

/** Each person's hours on each job. Adjustments fall under no job, so the lines add up to those of the other files. */
export class JobTotals {
  private readonly people = new Map<string, { person: PayeeSheet['member']; jobs: Map<string | null, JobHours> }>();

  add({ member, days, adjustments }: PayeeSheet): void {
    const entry = this.people.get(member.personId) ?? { person: member, jobs: new Map() };
    this.people.set(member.personId, entry);
    const worked = days.map(({ jobs, ...day }) => ({ ...day, jobs: jobs ? fromJson(jobs) : [] }));
    for (const share of [...worked, ...adjustments].flatMap(jobShares)) {
      entry.jobs.set(share.jobId, plus(entry.jobs.get(share.jobId) ?? NO_HOURS, share));
    }
  }

  get hasTimeOnJobs(): boolean {
    return [...this.people.values()].some(({ jobs }) => [...jobs.keys()].some((jobId) => jobId !== null));
  }

  /** By person and then by the job's name, with no job last. */
  async lines({ db, request }: ExportSource, noJobName = '(no job)') {
    const jobs = await partsOfCompany(db, 'work_jobs', request.companyId);
    const byId = new Map<string | null, { rank: number; name: string; code: string | null }>(
      jobs.map(({ id, name, code }, rank) => [id, { rank, name, code }]),
    );
    const noJob = { rank: jobs.length, name: noJobName, code: null };
    return [...this.people.values()].flatMap(({ person, jobs: hoursOn }) =>
      [...hoursOn]
        .map(([jobId, hours]) => ({ person, job: byId.get(jobId) ?? noJob, hours }))
        .sort((a, b) => a.job.rank - b.job.rank),
    );
  }
}

const HEADER = ['employee number', 'payroll id', 'name', 'job', 'job code', 'worked', 'regular', 'overtime'];

export async function* jobsCsv(source: ExportSource): AsyncGenerator<string> {
  const totals = new JobTotals();
  for await (const sheet of source.sheets) totals.add(sheet);
  const lines = (await totals.lines(source)).map(({ person, job, hours }) => [
    ...[person.employeeNumber, person.payrollId, person.name, job.name, job.code].map((text) => text ?? ''),
    ...JOB_HOURS.map((kind) => formatMinutes(hours[kind])),
    String(hours.workedMin),
  ]);
  yield BYTE_ORDER_MARK + csvLines([[...HEADER, 'double time', 'worked minutes'], ...lines]);
}
