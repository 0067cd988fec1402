import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

const MIN_TEXT_WIDTH = 148;

interface SplitRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lines of text with `trailing` at their right, or below them when large text leaves no width. */
export function SplitRow({ children, trailing, style }: SplitRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    rowGap: spacing.tight,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
