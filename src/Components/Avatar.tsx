import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '../Formatting/names';
import { palette, radii, textPresets } from '../theme';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.avatar} aria-hidden>
      <Text style={styles.initials} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.avatar,
  },
  initials: { ...textPresets.cardTitle, fontSize: 18 },
});
