import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { MIN_TOUCH_SIZE, palette, statePresets, textPresets } from '../theme';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabeledAction {
  labelStyle?: StyleProp<TextStyle>;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  onPress,
  labelStyle,
  maxFontSizeMultiplier,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && statePresets.pressed]}
    >
      <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={[styles.label, labelStyle]}>
        {label}
      </Text>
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
  label: { ...textPresets.bodyBold, fontSize: 14, color: palette.accent, textAlign: 'center' },
});
