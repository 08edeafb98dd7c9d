import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { DATE_ORDERS, ENCODINGS, IMPORT_KINDS, type ImportKind, MAX_IMPORT_BYTES } from '@timekeeping/contract';
import { isTimeZone } from '@timekeeping/rules';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import type { Choices } from '../imports/reader/read-file.ts';

function parseZone(name: string): string {
  if (!isTimeZone(name)) throw new InvalidArgumentError('Use a name like Europe/Madrid.');
  return name;
}

export const importCommand = new Command('import')
  .description('read members, shifts or punches from a CSV, TSV, XLSX or ZKTeco attlog file')
  .addArgument(new Argument('<KIND>').choices(IMPORT_KINDS))
  .argument('<FILE>')
  .requiredOption('--preview', 'print {rows, problems} as JSON, and touch no database')
  .requiredOption('--time-zone <ZONE>', 'the zone of the file’s times', parseZone)
  .addOption(new Option('--date-order <ORDER>', 'how to read a date like 03/04/2026').choices(DATE_ORDERS))
  .addOption(new Option('--encoding <NAME>', 'for a text file whose names come out wrong').choices(ENCODINGS))
  .option('--sheet <NAME>', 'the sheet of a workbook')
  .action(async (kind: ImportKind, file: string, choices: Choices) => {
    const { readImportFile } = await import('../imports/reader/read-file.ts');
    // One byte past the limit is enough to refuse it.
    const bytes = await buffer(createReadStream(file, { end: MAX_IMPORT_BYTES }));
    const reading = await readImportFile(kind, bytes, choices);
    const rows = reading.rows.map(({ line, ...row }) =>
      'time' in row ? { ...row, time: new Date(row.time).toISOString() } : row,
    );
    const problems = reading.problems.map(({ line, message }) => ({ line, message }));
    console.log(JSON.stringify({ rows, problems }));
    const [first] = reading.problems;
    if (!first) return;
    console.error(`${file}: ${problems.length} problem(s). Line ${first.line}: ${first.message}`);
    if (first.asks === 'dateOrder') console.error('Give --date-order dmy or --date-order mdy.');
    process.exitCode = 1;
  });
