import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from './theme';

/** A scroll view's `refreshControl`. It spins only for a pull, not for refreshes in the background. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = async () => {
    setRefreshing(true);
    await onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />;
}
