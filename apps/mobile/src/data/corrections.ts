import { skipToken, useQuery } from '@tanstack/react-query';
import type { Inputs } from '@timekeeping/contract';
import { api, query } from './api';
import { type Correction, refreshRecords } from './record';

/** What a correction does to the punches. */
export type PunchChange = Pick<Correction, 'voids' | 'adds'>;

export const proposalOf = (membershipId: string, { voids, adds }: PunchChange) => ({
  membershipId,
  voidPunchIds: voids.map(({ id }) => id),
  addPunches: adds,
});

/** The days that a change would alter, as the server works them out. */
export function usePreview(membershipId: string, change: PunchChange | null) {
  const input = change ? proposalOf(membershipId, change) : skipToken;
  return useQuery(query.corrections.preview.queryOptions({ input, gcTime: 0, retry: false }));
}

/** A manager's correction. One's own request goes through the outbox. */
export async function correctDirectly(correction: Inputs['corrections']['create']): Promise<void> {
  await api.corrections.create(correction);
  await refreshRecords();
}

export const withdrawRequest = (id: string) => api.corrections.withdraw({ id }).finally(refreshRecords);
