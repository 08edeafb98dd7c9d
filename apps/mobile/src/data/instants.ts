import type { Outputs } from '@timekeeping/contract';
import type { Stint } from '@timekeeping/rules';

// The API writes instants as text, and the rules and the charts work in milliseconds.

type ServedStint = Outputs['history']['days']['days'][number]['stints'][number];

export const instantOrNull = (time: string | null | undefined) => (time ? Date.parse(time) : null);

export const toSpan = <Span extends { start: string; end: string }>({ start, end, ...rest }: Span) => ({
  ...rest,
  start: Date.parse(start),
  end: Date.parse(end),
});

export const toStint = ({ inId, start, end, deadline, breaks }: ServedStint): Stint => ({
  inId,
  start: Date.parse(start),
  end: instantOrNull(end),
  deadline: Date.parse(deadline),
  breaks: breaks.map((pause) => ({ start: Date.parse(pause.start), end: instantOrNull(pause.end), paid: pause.paid })),
});
