import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radii, spacing, textPresets } from '../../theme';
import { INPUT_APPEARANCE_PROPS } from '../FieldForm/input-appearance';
import { useAutoFocus } from '../FieldForm/use-auto-focus';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchPillProps {
  accessibleName: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchPill({
  accessibleName,
  autoFocus = false,
  ...inputProps
}: SearchPillProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const nativeAutoFocus = useAutoFocus(autoFocus, () => inputRef.current?.focus());

  return (
    <View style={styles.pill}>
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        aria-label={accessibleName}
        autoFocus={nativeAutoFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        {...INPUT_APPEARANCE_PROPS}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          accessibleName="Clear search"
          size={20}
          color={palette.mutedText}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.page,
    marginBottom: spacing.inset,
    paddingLeft: spacing.page,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radii.search,
  },
  input: {
    ...textPresets.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.inset,
    fontSize: 17,
  },
});
