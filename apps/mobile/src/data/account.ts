import { useMutation, useQuery } from '@tanstack/react-query';
import type { Inputs } from '@timekeeping/contract';
import { i18n } from '@/i18n';
import { api, openApi } from './api';
import { chooseWorkspace, refreshMe } from './me';
import { useSession } from './session';

/** What the server chosen on Sign-in offers to someone with no account. */
export function useServerOffer() {
  const { server } = useSession();
  return useQuery({ queryKey: ['offer', server], queryFn: () => openApi.accounts.server(), enabled: server !== null });
}

export function useInvitePreview(inviteToken: string) {
  const { server } = useSession();
  return useQuery({
    queryKey: ['invitation', server, inviteToken],
    queryFn: () => openApi.invites.preview({ inviteToken }),
  });
}

async function openNewWorkspace({ membershipId }: { membershipId: string }): Promise<void> {
  chooseWorkspace(membershipId);
  await refreshMe();
}

export function useAcceptInvite(inviteToken: string, onJoined: () => void) {
  return useMutation({
    mutationFn: async () => openNewWorkspace(await api.invites.accept({ inviteToken })),
    onSuccess: onJoined,
  });
}

export const createCompany = async (company: Inputs['companies']['create']) =>
  openNewWorkspace(await api.companies.create({ ...company, language: i18n.language }));

export const changePassword = (passwords: Inputs['accounts']['changePassword']) =>
  api.accounts.changePassword(passwords);
