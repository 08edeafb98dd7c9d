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

/** JSON lines on standard error. A request is logged by its route alone, since some addresses hold a secret. */
export const createLog = (level: string, stream: DestinationStream = destination(2)) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }) },
    },
    stream,
  );
