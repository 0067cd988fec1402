import type { ReactElement } from 'react';
import { StyleSheet, Switch, Text } from 'react-native';

import { palette, spacing, textPresets } from '../theme';
import { Card } from './Card';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Card style={styles.row}>
      <Text aria-hidden suppressHighlighting style={styles.label} onPress={() => onChange(!value)}>
        {label}
      </Text>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.divider, true: palette.accent }}
        ios_backgroundColor={palette.divider}
        thumbColor={palette.text}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  label: { ...textPresets.body, flex: 1, paddingVertical: 20, paddingRight: spacing.gap },
});
