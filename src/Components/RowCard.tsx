import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { palette, spacing, textPresets } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  /** An avatar or icon. */
  leading?: ReactNode;
  /** A chip, amount or `Chevron`. It wraps below the text when large text leaves no width. */
  trailing?: ReactNode;
}

/** The layout of a list row, for cards that need their own container. */
export function RowContent({ title, subtitle, leading, trailing }: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text style={textPresets.cardTitle} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text style={textPresets.detail}>{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    rowGap: spacing.tight,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
