import { auditorProblem } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import type { Viewer } from '../access/viewer.ts';
import { withhold } from '../access/withhold.ts';
import type { Grant } from './grants.ts';
import { isOpenToAuditors } from './open-operations.ts';

/**
 * The only way into a company for an auditor, good for one operation. Only the operation finds out which company it
 * is about, and its caller may be a worker in another, so the gate notes when it is used.
 */
export function auditorGate(viewer: Viewer, operation: string, now: Instant) {
  let used: Grant | undefined;

  function enterAsAuditor(companyId: string): Grant | undefined {
    const grant = viewer.grants?.find((each) => each.companyId === companyId);
    if (!grant) return undefined;
    if (grant.endsAt <= now) throw auditorProblem('AUDITOR_ACCESS_ENDED');
    if (!isOpenToAuditors(operation)) throw auditorProblem('AUDITOR_READS_ONLY');
    if (grant.heldBack) throw auditorProblem('AUDITOR_NEEDS_TWO_STEP');
    used = grant;
    return grant;
  }

  return {
    viewer: { ...viewer, enterAsAuditor } as Viewer,
    /** Every answer leaves through this. */
    release: <Answer>(answer: Answer): Answer => (used ? withhold(answer, used) : answer),
  };
}
