export { linkOf } from './chain.ts';
export { headNameOf } from './lock-entry.ts';
export type { Notary } from './notary.ts';
export { readChain } from './read-chain.ts';
export { readCompanyRecords, readPersonRecords } from './read-records.ts';
export { concealed, isoTime, PERSONAL_FIELDS, RECORD_KINDS, type RecordChange } from './records.ts';
export { declareRestore } from './restores.ts';
