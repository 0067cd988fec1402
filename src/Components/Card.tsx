import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, spacing, statePresets } from '../theme';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Tells screen readers what `onPress` does. */
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityHint, style }: CardProps): ReactElement {
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && statePresets.pressed]}
    >
      {children}
    </Pressable>
  );
}

export function CardDivider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.inset,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  divider: { height: 1, backgroundColor: palette.divider },
});
