import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, textPresets } from '../../theme';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { INPUT_APPEARANCE_PROPS } from './input-appearance';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  /** Icon buttons at the end of the input's line. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled, underlined input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  errorMessage,
  trailing,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        {...INPUT_APPEARANCE_PROPS}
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
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textPresets.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.inset,
  },
});
