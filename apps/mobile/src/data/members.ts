import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { changingSetup } from './company';
import { useWorkspace } from './me';

export type Member = Outputs['members']['list']['members'][number];

/** Everyone in a manager's scope by name, invited and removed members too. */
export function useMembers({ branchId }: { branchId?: string } = {}) {
  const { companyId } = useWorkspace();
  return useQuery(query.members.list.queryOptions({ input: { companyId, branchId }, select: membersOf }));
}

const membersOf = ({ members }: { members: Member[] }) => members;

export const inviteMember = changingSetup(api.invites.create);
export const addMember = changingSetup(api.members.create);
export const offerAccount = changingSetup(api.members.invite);
export const updateMember = changingSetup(api.members.update);
export const removeMember = changingSetup(api.members.remove);
export const issuePasswordReset = changingSetup(api.accounts.issuePasswordReset);

/** Blank ones are left as they are. */
export const setPayrollIds = changingSetup(async (byMembership: Record<string, string | null>) => {
  for (const [membershipId, payrollId] of Object.entries(byMembership)) {
    if (payrollId) await api.members.update({ membershipId, payrollId });
  }
});
