import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette, spacing, statePresets } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';

interface RadioCardProps {
  isSelected: boolean;
  onSelect: () => void;
  /** Usually a `RowContent`. */
  children: ReactNode;
}

/** One option of a view whose role is `radiogroup`. */
export function RadioCard({ isSelected, onSelect, children }: RadioCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={({ pressed }) => pressed && statePresets.pressed}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.content}>{children}</View>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? palette.accent : palette.mutedText}
        />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    paddingVertical: spacing.gap,
    borderWidth: 1,
    borderColor: palette.card,
  },
  selectedCard: { borderColor: palette.accent },
  content: { flex: 1 },
});
