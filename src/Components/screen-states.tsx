import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { palette, spacing, textPresets } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconRing } from './IconRing';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Omit it where the keyboard or other content needs the height. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <IconRing icon={icon} />}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && <Text style={styles.message}>{message}</Text>}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={palette.accent} aria-label="Loading" />
    </View>
  );
}

/** Shown when reading the phone's database fails. */
export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message="Lapel couldn't read the data saved on this phone."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inset,
    padding: spacing.section,
  },
  title: { ...textPresets.cardTitle, fontSize: 26, textAlign: 'center' },
  message: { ...textPresets.body, color: palette.mutedText, textAlign: 'center' },
  button: { minWidth: 240, marginTop: spacing.gap },
});
