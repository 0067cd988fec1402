import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconRingProps {
  icon: IconName;
  color?: string;
  diameter?: number;
}

export function IconRing({
  icon,
  color = palette.accent,
  diameter = 148,
}: IconRingProps): ReactElement {
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };

  return (
    <View style={[styles.ring, shape, { borderColor: color }]}>
      <Icon name={icon} color={color} size={diameter / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
