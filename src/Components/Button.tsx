import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from 'react-native';

import {
  MIN_TOUCH_SIZE,
  palette,
  radii,
  spacing,
  statePresets,
  textPresets,
  MAX_HEADLINE_SCALE,
} from '../theme';
import { Icon, type IconName } from './Icon';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the screen's main action, `accent` a card's, and `outline` any other. */
  kind?: 'primary' | 'accent' | 'outline';
  secondLine?: string;
  icon?: IconName;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibleName?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  secondLine,
  icon,
  accessibleName,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const labelStyle = labelStyles[kind];
  const iconColor = kind === 'outline' ? palette.accent : labelStyle.color;

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        pressed && statePresets.pressed,
        isDisabled && statePresets.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={iconColor} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={iconColor} />}
      <View style={styles.lines}>
        <Text
          maxFontSizeMultiplier={kind === 'primary' ? MAX_HEADLINE_SCALE : undefined}
          style={[labelStyle, styles.line]}
        >
          {label}
        </Text>
        {secondLine !== undefined && (
          <Text style={[textPresets.detail, styles.line, { color: labelStyle.color }]}>
            {secondLine}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const labelStyles = StyleSheet.create({
  primary: { ...textPresets.cardTitle, fontSize: 22 },
  accent: { ...textPresets.bodyBold, color: palette.textOnFill },
  outline: { ...textPresets.bodyBold },
});

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.tight,
    borderRadius: radii.card,
  },
  primary: { minHeight: 52, backgroundColor: palette.primary },
  accent: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.accent },
  lines: { flexShrink: 1 },
  line: { textAlign: 'center' },
});
