import { type ClientLink, ORPCError } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, contract } from '@timekeeping/contract';
import * as v from 'valibot';
import { HttpError, unreachable } from './errors';

const TIMEOUT_MS = 20_000;

export interface CallContext {
  /** For a call that may take longer than 20 seconds, such as a large file. A stream is timed only until it opens. */
  timeoutMs?: number;
}

export type Link = ClientLink<CallContext>;
export type Fetch = (request: Request, init: RequestInit) => Promise<Response>;

const Problem = v.object({ code: v.string(), message: v.string(), data: v.optional(v.unknown()) });

/** `Retry-After` is a number of seconds or a date. */
function waitAskedFor(header: unknown): number {
  const text = String(header);
  return (/^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - Date.now()) || 0;
}

function isFromApi({ ok, status, headers }: Response): boolean {
  const isData = /^(application\/json|text\/event-stream)/.test(headers.get('content-type') ?? '');
  return status >= 400 || (ok && (isData || headers.has('content-disposition')));
}

/** Every failure is an `ORPCError`: the server's own, or `UNREACHABLE`. Only the caller's own abort passes through. */
export function createHttpLink(server: string, fetch: Fetch, headers: Record<string, string>): Link {
  const link = new OpenAPILink<CallContext>(contract, {
    url: server + API_PREFIX,
    headers,
    async fetch(request, init) {
      const response = await fetch(request, init);
      if (!isFromApi(response)) throw unreachable();
      return response;
    },
    customErrorResponseBodyDecoder(body, { status, headers }) {
      const error = v.is(Problem, body)
        ? new HttpError(body.code, { status, message: body.message, data: body.data })
        : unreachable();
      error.retryAfterMs = waitAskedFor(headers['retry-after']);
      return error;
    },
  });

  return {
    async call(path, input, options) {
      const { signal, context } = options;
      const request = new AbortController();
      const abort = () => request.abort();
      if (signal?.aborted) abort();
      signal?.addEventListener('abort', abort, { once: true });
      const timer = setTimeout(abort, context.timeoutMs ?? TIMEOUT_MS);
      try {
        return await link.call(path, input, { ...options, signal: request.signal });
      } catch (error) {
        throw error instanceof ORPCError || signal?.aborted ? error : unreachable(error);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
