import { describeIssue } from '@timekeeping/contract';
import * as v from 'valibot';

export const Switch = v.pipe(
  v.optional(v.picklist(['true', 'false'], 'Use true or false'), 'false'),
  v.transform((text) => text === 'true'),
);

/** A wrong setting stops the start, and is named. */
export function parseEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  given: Record<string, string | undefined>,
) {
  const parsed = v.safeParse(schema, given);
  if (!parsed.success) throw new Error(parsed.issues.map(describeIssue).join('\n'));
  return parsed.output as v.InferOutput<Schema>;
}
