import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
  useWindowDimensions,
} from 'react-native';

import { spacing } from '../theme';

const MIN_TEXT_WIDTH = 148;
/** Beyond this scale, even a chevron would wrap on a 360-point screen. */
const MAX_WIDTH_SCALE = 1.3;

interface SplitRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lines of text with `trailing` at their right, or below them when large text leaves no width. */
export function SplitRow({ children, trailing, style }: SplitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE);

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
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
  // No `flexShrink`: Yoga ignores the `flexBasis` of the only child that both grows and shrinks.
  text: { flexGrow: 1 },
});
