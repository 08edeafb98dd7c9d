import type { CompanyRules } from '../companies/rules.ts';
import type { Member } from '../members/member.ts';
import type { Sheet } from './sheets.ts';
import { standardCsv } from './standard-csv.ts';
import type { ExportRow } from './tables.ts';

export interface ExportSource {
  request: ExportRow;
  rules: CompanyRules;
  members: Member[];
  sheets: AsyncIterable<Sheet>;
}

interface Format {
  extension: string;
  type: string;
  write(source: ExportSource): AsyncIterable<string | Uint8Array>;
}

export const FORMATS: Record<ExportRow['format'], Format> = {
  csv: { extension: 'csv', type: 'text/csv; charset=utf-8', write: standardCsv },
};
