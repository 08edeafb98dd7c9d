import { type DestinationStream, destination, pino } from 'pino';

interface Described {
  name?: string;
  code?: unknown;
  message: string;
  stack?: string;
  causes?: Described[];
}

/** An error's other fields hold what it was about: a row, a request or an answer, with tokens and coordinates. */
function describeError(error: unknown, depth = 0): Described {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  const causes: unknown[] = error instanceof AggregateError ? error.errors : error.cause ? [error.cause] : [];
  const told = depth < 2 && causes.length > 0 ? causes.map((cause) => describeError(cause, depth + 1)) : undefined;
  return { name, code, message, stack, causes: told };
}

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** A log on a full disk must not end the server. Its lines wait for room, up to a limit. */
function standardError() {
  const stream = destination({ dest: 2, sync: true, maxLength: MAX_UNWRITTEN_BYTES });
  // A line that is dropped tries no write, so without the empty one the log would never resume.
  return stream.on('error', () => {}).on('drop', () => stream.write(''));
}

/** JSON lines on standard error. A request is logged by its route alone, since some addresses hold a secret. */
export const createLog = (level: string, stream: DestinationStream = standardError()) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }) },
    },
    stream,
  );
