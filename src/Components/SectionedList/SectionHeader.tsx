import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, textPresets } from '../../theme';
import { TextButton } from '../TextButton';

export interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  title: { ...textPresets.sectionTitle, flex: 1 },
});
