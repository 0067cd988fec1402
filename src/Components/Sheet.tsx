import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADLINE_SCALE, palette, radii, spacing, textPresets } from '../theme';
import { useIsFirstInSheetQueue } from './sheet-queue';
import { useKeyboardHeight } from './use-keyboard-height';

export const IsInSheetContext = createContext(false);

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

/**
 * A slide-up sheet, shown while it is mounted on the focused screen. It waits until every earlier
 * sheet has unmounted, so sheets must not be nested.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isShown = useIsFirstInSheetQueue(useIsFocused());

  return isShown ? (
    <IsInSheetContext value>
      <SheetModal {...props} />
    </IsInSheetContext>
  ) : null;
}

/** Replaces `KeyboardAvoidingView`, which ignores a keyboard that opened before it mounted. */
function useBottomPadding(): number {
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardHeight();
  return Platform.OS === 'android'
    ? keyboardHeight + bottomInset
    : Math.max(keyboardHeight, bottomInset);
}

function SheetModal({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[!isFullHeight && styles.fill, { minHeight: insets.top + spacing.section }]}
        />
        <View
          testID="sheet"
          // A flattened view is not the native parent of its children, so it would miss the gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, { paddingBottom }]}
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
      </View>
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
