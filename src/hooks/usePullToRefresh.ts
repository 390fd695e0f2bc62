import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useIsOnline } from './useIsOnline';
import { useTheme } from './useTheme';

/** Returns `RefreshControl` props whose spinner shows for a pull only, not for other refetches. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // An offline refetch is paused and does not settle until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.muted,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  };
}
