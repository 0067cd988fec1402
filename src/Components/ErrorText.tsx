import { type ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

import { textPresets } from '../theme';
import { useAnnouncement } from './use-announcement';

interface ErrorTextProps {
  message: string | null | undefined;
  style?: StyleProp<TextStyle>;
}

/** Shows `message`, if there is one, and announces it to screen readers. */
export function ErrorText({ message, style }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);

  return message ? (
    <Text role="alert" style={[textPresets.error, style]}>
      {message}
    </Text>
  ) : null;
}
