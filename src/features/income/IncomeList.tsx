import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../ui/EmptyState';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

interface IncomeListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType' | 'renderItem'
> {
  emptyTitle: string;
  /** The summary that scrolls above the rows. */
  children: ReactNode;
}

/** The scrolling body of the month view and the year view. */
export function IncomeList<Item>({ emptyTitle, children, ...listProps }: IncomeListProps<Item>) {
  return (
    <FlashList
      {...listProps}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={<EmptyState title={emptyTitle} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  header: { gap: 12, paddingTop: 8 },
});
