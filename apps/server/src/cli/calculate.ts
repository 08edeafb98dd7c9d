import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CalculationJob, calculate, describeIssue } from '@timekeeping/contract';
import { Command } from 'commander';
import * as v from 'valibot';
import { shapeOfJson, TOO_DEEP } from '../json-shape.ts';

const MAX_FILE_MIB = 64;
const MAX_FILE_BYTES = MAX_FILE_MIB * 2 ** 20;

const Jobs = v.lazy((input) => (Array.isArray(input) ? v.array(CalculationJob) : CalculationJob));

async function readJobs(file: string) {
  // Reads one byte past the limit and no more, which also bounds a pipe.
  const bytes = await buffer(createReadStream(file, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) throw new Error(`Larger than ${MAX_FILE_MIB} MiB. Split its jobs over files.`);
  const text = legacyHookDecode(bytes);
  if (shapeOfJson(text).isTooDeep) throw new Error(TOO_DEEP);
  const jobs = v.safeParse(Jobs, JSON.parse(text), { abortEarly: true });
  if (!jobs.success) throw new Error(describeIssue(jobs.issues[0]));
  return jobs.output;
}

export const calculateCommand = new Command('calculate')
  .description('Recompute day records from a JSON file of punches, with no server')
  .argument('<file>', `one job or an array of jobs, at most ${MAX_FILE_MIB} MiB`)
  .action(async (file: string, _options, command: Command) => {
    const jobs = await readJobs(file).catch((error: Error) =>
      command.error(`${file}: ${error instanceof SyntaxError ? 'Not valid JSON. ' : ''}${error.message}`),
    );
    console.log(JSON.stringify(Array.isArray(jobs) ? jobs.map(calculate) : calculate(jobs), null, 2));
  });
