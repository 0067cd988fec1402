import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling content, with the page margin and a gap between its children. */
export function ScrollBody({ children, onRefresh, contentStyle }: ScrollBodyProps): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollProps = useScrollToFocusedInput(() => scrollViewRef.current);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.page,
  },
});
