import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { NoResults } from './NoResults';
import type { JobListCriteria } from './useJobListCriteria';
import { FLOATING_BUTTON_INSET } from '../../ui/FloatingAddButton';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

interface ResultListProps<Item> extends FlashListProps<Item> {
  criteria: JobListCriteria;
}

/** The scrolling list of every filter. Its last row scrolls clear of the add button. */
export function ResultList<Item>({ criteria, ...listProps }: ResultListProps<Item>) {
  return (
    <FlashList
      {...listProps}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // With it enabled, a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<NoResults criteria={criteria} />}
      ListEmptyComponentStyle={styles.noResults}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: 6,
    paddingBottom: FLOATING_BUTTON_INSET + SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
  },
  noResults: { paddingTop: 32 },
});
