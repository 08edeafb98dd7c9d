import { useQuery } from '@tanstack/react-query';
import type { Inputs } from '@timekeeping/contract';
import { i18n } from '@/i18n';
import { api } from '../api';
import { refreshMe } from '../me';
import { session, useSession } from '../session';
import { ON_DEVICE } from './identity';
import { openDevice } from './provider';

export const enterDeviceMode = () => session.enter(() => Promise.reject(), ON_DEVICE);

/** Whether the records are kept on this device only, with no server. */
export const useIsOnDevice = (): boolean => useSession().account?.server === ON_DEVICE;

/** Fails for as long as the device's database cannot be opened, such as in a second tab. */
export function useDeviceDatabase() {
  return useQuery({
    queryKey: ['device-database'],
    queryFn: () => openDevice().then(() => true),
    enabled: useIsOnDevice(),
    retry: false,
  });
}

export async function setUpDevice(personName: string, company: Inputs['companies']['create']): Promise<void> {
  const { id: companyId, branchId, membershipId } = await api.companies.create({ ...company, language: i18n.language });
  await Promise.all([
    api.members.update({ membershipId, name: personName }),
    api.branches.update({ companyId, id: branchId, name: company.name, timeZone: company.timeZone }),
  ]).finally(refreshMe);
}
