import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { query } from './api';
import { useWorkspace } from './me';

export type Member = Outputs['members']['list']['members'][number];

/** Everyone in a manager's scope by name, invited and removed members too. */
export function useMembers({ branchId }: { branchId?: string } = {}) {
  const { companyId } = useWorkspace();
  return useQuery(query.members.list.queryOptions({ input: { companyId, branchId }, select: membersOf }));
}

const membersOf = ({ members }: { members: Member[] }) => members;
