import clsx from 'clsx';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Section } from '../lists/Section';
import { ScreenFrame, type ScreenFrameProps, useBottomInset } from './ScreenFrame';
import { usePagedSections } from './usePagedSections';
import { useSyncRefreshControl } from './useSyncRefreshControl';

export interface ListSection<Item> {
  key: string;
  title?: string;
  action?: ReactNode;
  data: readonly Item[];
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Empty sections are not shown. */
  sections: ListSection<Item>[];
  renderItem(item: Item): ReactNode;
  /** `rows` joins each section into one divided card. `cards` spaces items that draw their own. */
  layout?: 'rows' | 'cards';
  /** Changes with the search and filter, so that the first screenful of new results is painted first. */
  filterKey?: string;
  emptyState?: ReactNode;
  /** Scrolls below the items, as `children` scrolls above them. */
  trailingContent?: ReactNode;
}

// Every further item would delay the first paint.
const SCREENFUL_COUNTS = { rows: 12, cards: 5 };

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 20, paddingTop: 16 } });

/** A virtualised list with pull to refresh. */
export function ListScreen<Item extends { id: string }>({
  header,
  footer,
  sections,
  renderItem,
  layout = 'rows',
  filterKey,
  emptyState,
  trailingContent,
  children,
}: ListScreenProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useSyncRefreshControl();
  const { visibleSections, addPage } = usePagedSections(sections, filterKey, SCREENFUL_COUNTS[layout]);

  function getItemClasses(index: number, itemCount: number): string {
    if (layout === 'cards') {
      return 'pb-3';
    }
    return clsx(
      'overflow-hidden border-x border-t border-border bg-card',
      index === 0 && 'rounded-t-2xl',
      index === itemCount - 1 && 'mb-3 rounded-b-2xl border-b',
    );
  }

  return (
    <ScreenFrame header={header} footer={footer}>
      <SectionList
        sections={visibleSections}
        keyExtractor={item => item.id}
        renderItem={({ item, index, section }) => (
          <View className={getItemClasses(index, section.data.length)}>{renderItem(item)}</View>
        )}
        renderSectionHeader={({ section }) =>
          section.title ? <Section title={section.title} action={section.action} /> : null
        }
        ListHeaderComponent={
          children ? (
            <View className={clsx('gap-3', visibleSections[0]?.title ? 'pb-1' : 'pb-3')}>{children}</View>
          ) : null
        }
        ListEmptyComponent={emptyState ? <View className="grow">{emptyState}</View> : null}
        ListFooterComponent={
          <View className="gap-3 pb-3">
            {trailingContent}
            {!footer && <View style={{ height: bottomInset }} />}
          </View>
        }
        contentContainerStyle={styles.content}
        stickySectionHeadersEnabled={false}
        // The list counts each section's header and footer as items.
        initialNumToRender={
          SCREENFUL_COUNTS[layout] + 2 * Math.min(visibleSections.length, SCREENFUL_COUNTS[layout])
        }
        maxToRenderPerBatch={SCREENFUL_COUNTS[layout]}
        windowSize={5}
        onEndReached={addPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
}
