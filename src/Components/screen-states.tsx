import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { palette, spacing, textPresets, MAX_HEADLINE_SCALE } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconRing } from './IconRing';
import type { LabeledAction } from './TextButton';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Omit it where the keyboard or other content needs the height. */
  icon?: IconName;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <IconRing icon={icon} />}
      <Text
        role="heading"
        maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
        style={textPresets.messageTitle}
      >
        {title}
      </Text>
      {message !== undefined && <Text style={textPresets.message}>{message}</Text>}
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && <Button {...secondaryAction} kind="outline" style={styles.button} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={palette.accent}
        accessible
        accessibilityLabel="Loading"
      />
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

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** Shown for a query of the phone's database that has no result yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
}

interface NotDownloadedStateProps {
  isDownloading: boolean;
  onRetry: () => void;
}

export function NotDownloadedState({
  isDownloading,
  onRetry,
}: NotDownloadedStateProps): ReactElement {
  return isDownloading ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title="Not on this phone yet"
      message="Connect to the internet to download it."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

interface SyncedEmptyStateProps extends EmptyStateProps {
  syncStatus: { lastSyncedAt: string | null; isSyncing: boolean };
  onSync: () => unknown;
}

/** The empty state of a list that sync fills. Before the first sync, it may not be empty. */
export function SyncedEmptyState({
  syncStatus,
  onSync,
  ...emptyState
}: SyncedEmptyStateProps): ReactElement {
  return syncStatus.lastSyncedAt === null ? (
    <NotDownloadedState isDownloading={syncStatus.isSyncing} onRetry={onSync} />
  ) : (
    <EmptyState {...emptyState} />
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
  button: { minWidth: 240, marginTop: spacing.tight },
});
