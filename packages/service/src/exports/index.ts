export { addLeave, leaveCodesOf } from '../leave/for-files.ts';
export { type Words, wordsIn } from '../words/index.ts';
export { JOB_HOURS, JobTotals } from '../work-jobs/for-files.ts';
export { BYTE_ORDER_MARK, csvLines } from './csv.ts';
export { EXPORTS_AT_ONCE } from './jobs.ts';
export { addToPerson, type PersonTotal } from './person-totals.ts';
export { hasRecords, linesOf } from './sheets.ts';
export { type SignableSheet, signableDetails } from './signable.ts';
export type { ExportSource, PayeeSheet, ServerWriters } from './source.ts';
