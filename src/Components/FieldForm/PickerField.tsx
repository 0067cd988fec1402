import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, Text, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, spacing, statePresets, textPresets } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  /** The chosen value as text, or null if there is none. */
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [styles.button, pressed && statePresets.pressed]}
      >
        <Text style={[styles.value, valueText === null && styles.placeholder]}>
          {valueText ?? placeholder}
        </Text>
        {valueText === null && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
      </Pressable>
      {valueText !== null && (
        <IconButton
          icon="close-circle"
          accessibleName={`Clear ${label.toLowerCase()}`}
          size={20}
          color={palette.mutedText}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  value: { ...textPresets.input, flex: 1, paddingVertical: spacing.inset },
  placeholder: { color: palette.mutedText },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
