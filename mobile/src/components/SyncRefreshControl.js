import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { useTheme } from '../theme';

/** Pull to sync. `props` come from the scroll view, which on Android nests itself in the control. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const { syncNow } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshDiary() {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshDiary}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
