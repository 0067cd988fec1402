import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, Text, type TextStyle } from 'react-native';

import { textPresets } from '../theme';

interface ErrorTextProps {
  message: string | null | undefined;
  style?: StyleProp<TextStyle>;
}

/** Shows `message`, if there is one, and announces it to screen readers. */
export function ErrorText({ message, style }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Text role="alert" style={[textPresets.error, style]}>
      {message}
    </Text>
  ) : null;
}
