import type { ExportFormat, PayrollSettings } from '@timekeeping/contract';
import type { Period } from '@timekeeping/rules';
import { needed } from '../ports.ts';
import { jobsCsv } from '../work-jobs/for-files.ts';
import { adp, adpFileName, gusto, paychex } from './payroll/providers.ts';
import { summary } from './payroll/summary.ts';
import type { Writer } from './source.ts';
import { standardCsv } from './standard-csv.ts';

interface Format {
  type: string;
  fileName(range: Period, settings: PayrollSettings): string;
  write: Writer;
}

const CSV = 'text/csv; charset=utf-8';
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const named = (stem: string, extension: string) => (range: Period) => `${stem}_${range.from}_${range.to}.${extension}`;

export const FORMATS = {
  csv: { type: CSV, fileName: named('timesheet', 'csv'), write: standardCsv },
  xlsx: { type: XLSX, fileName: named('timesheet', 'xlsx'), write: (source) => needed(source.writers).xlsx(source) },
  pdf: {
    type: 'application/pdf',
    fileName: named('timesheet', 'pdf'),
    write: (source) => needed(source.writers).pdf(source),
  },
  summary: { type: CSV, fileName: named('summary', 'csv'), write: summary },
  jobs: { type: CSV, fileName: named('jobs', 'csv'), write: jobsCsv },
  gusto: { type: CSV, fileName: named('gusto', 'csv'), write: gusto },
  adp: { type: CSV, fileName: (_, settings) => adpFileName(settings), write: adp },
  paychex: { type: CSV, fileName: named('paychex', 'csv'), write: paychex },
  evidence: {
    type: 'application/zip',
    fileName: named('evidence', 'zip'),
    write: (source) => needed(source.writers).evidence(source),
  },
} satisfies Record<ExportFormat, Format>;
