import type { LocalDate } from '@timekeeping/rules';
import { router } from 'expo-router';

export const openRecord = (membershipId: string, date: LocalDate) => router.push(`/record/${membershipId}/${date}`);
