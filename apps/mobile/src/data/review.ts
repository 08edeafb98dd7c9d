import { useQuery } from '@tanstack/react-query';
import { query } from './api';
import { useWorkspace } from './me';

const REFRESH_MS = 30_000;

/** How many items await the user, up to the most that a badge shows. */
export function useInboxCount(): number {
  const { companyId, companyRole } = useWorkspace();
  const enabled = companyRole !== 'employee';
  const badge = useQuery(
    query.review.badge.queryOptions({ input: { companyId }, enabled, refetchInterval: REFRESH_MS }),
  );
  return enabled ? (badge.data?.total ?? 0) : 0;
}
