import { DAY, type Instant } from '@timekeeping/rules';
import type { KeyValue } from '@/platform/ports';
import { checkSpan, type SpanPorts } from './check-span';
import { ALL_TIME, type Span } from './kept';
import { reportSlot } from './report';

const RECENT_MS = 14 * DAY;
const MAX_PROBLEMS = 200;
/** Bounds the requests of one check. Each covers about three months of full-time work. */
const MAX_SPANS = 100;
const MAX_SPANS_WITH_PROBLEMS = 4;

/**
 * Compares the recent receipts, those that were wrong last time, and the next stretch of the older ones. It goes on
 * for as long as it finds receipts that the device lacks, or with `everything` to the first.
 */
export async function checkReceipts(ports: SpanPorts & { keyValue: KeyValue }, everything = false): Promise<void> {
  const slot = reportSlot(ports.keyValue, ports.owner);
  const checked: Span[] = [];
  const isIn = ({ from, to }: Span, at: Instant) => from <= at && at < to;

  async function check(span: Span) {
    const found = await checkSpan(ports, span);
    const covered = { from: found.from, to: span.to };
    checked.push(covered);
    const { employers } = found;
    const report = slot.read();
    const earlier = new Map(report.problems.map((problem) => [problem.punchId, problem]));
    const problems = new Map([...earlier].filter(([, { at }]) => !isIn(covered, at)));
    for (const problem of found.problems) {
      problems.set(problem.punchId, { ...problem, noticedAt: (earlier.get(problem.punchId) ?? problem).noticedAt });
    }
    const isUnlinked = (id: string) => !employers.some(({ personId }) => personId === id);
    slot.write({
      ...report,
      employers,
      problems: [...problems.values()].sort((a, b) => b.at - a.at).slice(0, MAX_PROBLEMS),
      unlinked: [...new Set([...report.unlinked, ...found.unlinked])].filter(isUnlinked),
    });
    return found;
  }

  const recent = await check({ ...ALL_TIME, from: ports.now() - RECENT_MS });

  let before = everything ? recent.from : Math.min(slot.read().resumeBefore ?? recent.from, recent.from);
  for (let spans = 0; spans < MAX_SPANS && before > ALL_TIME.from; spans++) {
    const { from, gained } = await check({ ...ALL_TIME, to: before });
    // Should more punches share a millisecond than an answer holds, the turn still moves on.
    before = Math.min(from, before - 1);
    slot.write({ ...slot.read(), resumeBefore: before > ALL_TIME.from ? before : null });
    if (!everything && gained === 0) break;
  }

  for (let spans = 0; spans < MAX_SPANS_WITH_PROBLEMS; spans++) {
    const problem = slot.read().problems.find(({ at }) => !checked.some((span) => isIn(span, at)));
    if (!problem) break;
    await check({ ...ALL_TIME, to: problem.at + DAY });
  }
  slot.write({ ...slot.read(), checkedAt: ports.now() });
}
