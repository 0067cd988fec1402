import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, spacing, textPresets } from '../../theme';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** A labelled, underlined input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  errorMessage,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View>
      <Text style={textPresets.fieldLabel} aria-hidden>
        {label}
      </Text>
      <View style={[styles.underline, errorMessage !== undefined && styles.invalidUnderline]}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          selectionColor={palette.accent}
          placeholderTextColor={palette.mutedText}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibleName={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <ErrorText message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  underline: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.tight,
    borderBottomWidth: 1,
    borderBottomColor: palette.accent,
  },
  invalidUnderline: { borderBottomColor: palette.error },
  input: {
    ...textPresets.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.inset,
  },
  error: { marginTop: spacing.tight },
});
