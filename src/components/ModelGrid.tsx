import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { radius, spacing } from '@/theme/tokens';

import { Skeleton } from './Skeleton';

interface ModelGridProps<Item> {
  items: readonly Item[];
  /** Keep it stable between renders, or every mounted card renders again. */
  renderCard: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Shown below the header while `items` is empty. */
  emptyState?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}

const CELL_PADDING = spacing.md / 2;

/** The virtualized two-column grid of a tab. */
export function ModelGrid<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
  refreshControl,
}: ModelGridProps<Item>) {
  const paddingBottom = useTabBarHeight();
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <View style={styles.cell}>{renderCard(item)}</View>,
    [renderCard],
  );

  return (
    <FlashList
      data={items}
      numColumns={2}
      keyExtractor={getItemId}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      refreshControl={refreshControl}
      // Items are added at the top and re-sorted, which must not shift the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.page - CELL_PADDING, paddingBottom }}
    />
  );
}

export function ModelGridSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeletonGrid}
    >
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton style={styles.skeletonPicture} />
          <Skeleton style={styles.skeletonName} />
          <Skeleton style={styles.skeletonSize} />
        </View>
      ))}
    </View>
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  empty: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.page },
  skeletonGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.page - CELL_PADDING,
  },
  skeletonCell: { width: '50%', gap: spacing.sm },
  skeletonPicture: { aspectRatio: 1, borderRadius: radius.card },
  skeletonName: { width: '70%', height: 16 },
  skeletonSize: { width: '50%', height: 12 },
});
