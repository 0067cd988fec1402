import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { palette, spacing, textPresets } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  maxSubtitleLines?: number;
  /** An avatar or icon. */
  leading?: ReactNode;
  /** A chip, amount or `Chevron`. */
  trailing?: ReactNode;
}

/** The layout of a list row, for cards that need their own container. */
export function RowContent({
  title,
  subtitle,
  maxSubtitleLines,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <SplitRow trailing={trailing} style={styles.body}>
        <Text style={textPresets.cardTitle} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text style={textPresets.detail} numberOfLines={maxSubtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
    </View>
  );
}

export function RowCard({
  onPress,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactElement {
  return (
    <Card onPress={onPress}>
      <RowContent {...content} />
    </Card>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-right" color={palette.mutedText} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.inset },
  body: { flex: 1 },
});
