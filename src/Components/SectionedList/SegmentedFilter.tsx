import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radii, spacing, statePresets, textPresets } from '../../theme';

interface SegmentedFilterProps<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function SegmentedFilter<Option extends string>({
  options,
  selectedOption,
  onSelect,
}: SegmentedFilterProps<Option>): ReactElement {
  return (
    <View role="radiogroup" style={styles.filter}>
      {options.map(option => {
        const isSelected = option === selectedOption;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selectedSegment,
              pressed && statePresets.pressed,
            ]}
          >
            <Text style={[textPresets.bodyBold, isSelected && styles.selectedLabel]}>{option}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    marginHorizontal: spacing.page,
    marginBottom: spacing.gap,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedSegment: { backgroundColor: palette.accent },
  selectedLabel: { color: palette.textOnFill },
});
