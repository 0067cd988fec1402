import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADLINE_SCALE, palette, radii, spacing, textPresets } from '../theme';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

interface SheetProps {
  title: string;
  /** Called for a press outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
  /** Buttons fixed below the content. They stay above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, which hold a list. */
  isFullHeight?: boolean;
}

/** A slide-up sheet, shown while it is mounted. iOS shows a second sheet only inside the first. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[!isFullHeight && styles.fill, { minHeight: insets.top + spacing.section }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, { paddingBottom: bottomInset }]}
        >
          <Text role="heading" maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.title}>
            {title}
          </Text>
          {isFullHeight ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.section} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.section}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetMessage({ children }: { children: string }): ReactElement {
  return <Text style={styles.message}>{children}</Text>;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: palette.sheet,
  },
  title: {
    ...textPresets.sectionTitle,
    fontSize: 26,
    padding: spacing.page,
    paddingBottom: spacing.gap,
    textAlign: 'center',
  },
  list: { flex: 1, paddingBottom: spacing.gap },
  section: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  message: { ...textPresets.body, color: palette.mutedText, textAlign: 'center' },
});
