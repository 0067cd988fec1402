import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE, AddButton, type AddButtonProps } from '../AddButton';
import { ScrollBody } from '../ScrollBody';
import { usePullToRefresh } from '../use-pull-to-refresh';
import { useScrollToFocusedInput } from '../use-scroll-to-focused-input';
import type { ListRow, ListSection } from './list-sections';

// FlashList otherwise keeps the visible rows still, which hides a row added at the top.
const SCROLL_ANCHORING = { disabled: true };

interface SectionedListProps {
  /** Built with `createSection`. Memoize it, so that the rows render only when it changes. */
  sections: ListSection[];
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Fills the list when no section has a row. */
  emptyState?: ReactElement;
  /** The list scrolls to its top when this changes, as a search query or filter does. */
  scrollResetKey?: string;
  addButton?: AddButtonProps;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** The app's one list. A `SearchPill` or `SegmentedFilter` goes directly above it. */
export function SectionedList({
  sections,
  header,
  emptyState,
  scrollResetKey,
  addButton,
  onRefresh,
  onEndReached,
}: SectionedListProps): ReactElement {
  const rows = useMemo(() => sections.flat(), [sections]);
  const refreshControl = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const scrollProps = useScrollToFocusedInput(() => listRef.current?.getNativeScrollRef());

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.container}>
      {rows.length === 0 && emptyState ? (
        <ScrollBody onRefresh={onRefresh}>
          {header}
          {emptyState}
        </ScrollBody>
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          ListHeaderComponent={header}
          contentContainerStyle={addButton ? styles.contentAboveAddButton : styles.content}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          indicatorStyle="white"
          refreshControl={refreshControl}
          onEndReached={onEndReached}
          {...scrollProps}
        />
      )}
      {addButton && <AddButton {...addButton} />}
    </View>
  );
}

function renderRow({ item }: ListRenderItemInfo<ListRow>): ReactElement {
  return item.render();
}

function getRowKey(row: ListRow): string {
  return row.key;
}

function getRowType(row: ListRow): string {
  return row.type;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  contentAboveAddButton: { paddingHorizontal: spacing.page, paddingBottom: ADD_BUTTON_CLEARANCE },
});
