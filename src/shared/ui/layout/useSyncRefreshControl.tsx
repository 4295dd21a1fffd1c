import { type ReactElement, useContext, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { WorkspaceContext } from '../../sync';
import { useTheme } from '../theme/ThemeProvider';

export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const workspace = useContext(WorkspaceContext);
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await workspace?.engine.requestCycle();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors['muted-foreground']}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
