import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radii, spacing, typefaces } from '../theme';

export interface ChipProps {
  label: string;
  color: string;
}

export function Chip({ label, color }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, { borderColor: color }]}>
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 10,
    paddingVertical: spacing.tight,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { fontFamily: typefaces.sansBold, fontSize: 12 },
});
