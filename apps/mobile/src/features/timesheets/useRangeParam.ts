import { isLocalDate, type Period } from '@timekeeping/rules';
import { useLocalSearchParams } from 'expo-router';

/** The dates in the address, where it has both. */
export function useRangeParam(): Period | undefined {
  const { from = '', to = '' } = useLocalSearchParams<Partial<Period>>();
  return isLocalDate(from) && isLocalDate(to) ? { from, to } : undefined;
}
