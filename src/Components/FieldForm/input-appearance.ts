import { Platform, type TextInputProps } from 'react-native';

import { palette } from '../../theme';

export const INPUT_APPEARANCE_PROPS: TextInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: palette.mutedText,
  // Android would paint it opaque behind white text. Its default is a translucent `colorAccent`.
  selectionColor: Platform.OS === 'android' ? undefined : palette.accent,
};
