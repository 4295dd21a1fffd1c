import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ColourOption } from '../../../shared/domain/records';
import { useTheme } from '../../../shared/ui';
import { useBottomInset } from '../../../shared/ui/layout/ScreenFrame';
import { useSyncRefreshControl } from '../../../shared/ui/layout/useSyncRefreshControl';

/** `children` scroll above the options. */
interface OptionGridProps extends PropsWithChildren {
  options: readonly ColourOption[];
  renderOption(option: ColourOption): ReactNode;
  emptyState?: ReactNode;
}

// Each cell adds 6 on every side, which completes the gutter of 20 and the gap of 12.
const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 14, paddingBottom: 10 },
  stackedRow: { flexDirection: 'column' },
});

/** A virtualised list with pull to refresh. It has two columns, or one when text is large. */
export function OptionGrid({ options, renderOption, emptyState, children }: OptionGridProps): ReactNode {
  const { isLargeText } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useSyncRefreshControl();
  return (
    <FlatList
      data={options}
      // FlatList cannot change numColumns while it is mounted, so each row stacks instead.
      numColumns={2}
      columnWrapperStyle={isLargeText && styles.stackedRow}
      keyExtractor={option => option.id}
      renderItem={({ item }) => (
        <View className={isLargeText ? 'p-1.5' : 'w-1/2 p-1.5'}>{renderOption(item)}</View>
      )}
      ListHeaderComponent={children ? <View className="gap-3 p-1.5">{children}</View> : null}
      ListEmptyComponent={<View className="grow">{emptyState}</View>}
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    />
  );
}
