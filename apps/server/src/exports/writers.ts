import type { ServerWriters } from '@timekeeping/service';

/** Each library is loaded on first use, so that a thread starts quickly for other tasks. */
export const writersWith = (secretKey: string): ServerWriters => ({
  async *evidence(source) {
    yield* (await import('../evidence/pack/write.ts')).evidencePack(source, secretKey);
  },
  async *xlsx(source) {
    yield* (await import('./xlsx/timesheet.ts')).xlsxTimesheet(source);
  },
  async *pdf(source) {
    yield* (await import('./pdf/timesheets.ts')).pdfTimesheets(source);
  },
});
