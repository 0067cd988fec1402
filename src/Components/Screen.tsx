import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADLINE_SCALE, MIN_TOUCH_SIZE, palette, spacing, textPresets } from '../theme';
import { IconButton } from './IconButton';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

interface ScreenProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** An `IconButton` at the right of the title. */
  headerAction?: ReactNode;
  /** Buttons fixed below the content. They stay above the keyboard. */
  footer?: ReactNode;
  /** Usually a `ScrollBody` or a `SectionedList`. */
  children: ReactNode;
}

/** The frame of every screen. The navigator applies the top inset and avoids the keyboard. */
export function Screen({
  title,
  onBack,
  onClose,
  headerAction,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isAboveTabBar || isKeyboardVisible ? 0 : insets.bottom;
  const titleStyle = onBack || onClose ? textPresets.pushedScreenTitle : textPresets.screenTitle;

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {onBack && (
            <IconButton
              icon="chevron-left"
              accessibleName="Back"
              size={30}
              color={palette.text}
              onPress={onBack}
            />
          )}
          {onClose && (
            <IconButton
              icon="close"
              accessibleName="Close"
              size={28}
              color={palette.text}
              onPress={onClose}
            />
          )}
        </View>
        {title !== undefined && (
          <Text
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
            style={[titleStyle, styles.title]}
          >
            {title}
          </Text>
        )}
        <View style={styles.headerSide}>{headerAction}</View>
      </View>
      <View style={styles.content}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
  },
  headerSide: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  title: { flex: 1, textAlign: 'center' },
  content: { flex: 1 },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingVertical: spacing.inset },
});
