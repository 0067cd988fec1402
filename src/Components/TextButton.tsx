import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { MIN_TOUCH_SIZE, palette, statePresets, textPresets } from '../theme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  labelStyle?: StyleProp<TextStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibleName,
  labelStyle,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && statePresets.pressed]}
    >
      <Text style={[styles.label, labelStyle]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { ...textPresets.bodyBold, fontSize: 14, color: palette.accent },
});
