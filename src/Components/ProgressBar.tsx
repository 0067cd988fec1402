import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../theme';

interface ProgressBarProps {
  value: number;
  total: number;
  trackColor?: string;
}

/** Decorative: the caller states the same numbers in text. */
export function ProgressBar({
  value,
  total,
  trackColor = palette.background,
}: ProgressBarProps): ReactElement {
  const percentage = total === 0 ? 0 : (100 * value) / total;

  return (
    <View style={[styles.track, { backgroundColor: trackColor }]} aria-hidden>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.card, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.card, backgroundColor: palette.accent },
});
