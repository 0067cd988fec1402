import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { joinSentences } from '../Formatting/text';
import { MAX_HEADLINE_SCALE, palette, spacing, textPresets } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SplitRow } from './SplitRow';
import { type LabeledAction, TextButton } from './TextButton';
import { useAnnouncement } from './use-announcement';

interface WarningCardProps {
  icon?: IconName;
  title?: string;
  message: string;
  action?: LabeledAction;
}

export function WarningCard({
  icon = 'alert-outline',
  title,
  message,
  action,
}: WarningCardProps): ReactElement {
  useAnnouncement(joinSentences(title, message));

  return (
    <Card style={styles.card}>
      <Icon name={icon} color={palette.warning} />
      <SplitRow style={styles.body} trailing={action && <TextButton {...action} />}>
        <View style={styles.text}>
          {title !== undefined && (
            <Text maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={textPresets.cardTitle}>
              {title}
            </Text>
          )}
          <Text style={textPresets.body}>{message}</Text>
        </View>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: palette.warning,
  },
  body: { flex: 1, rowGap: 0 },
  text: { paddingVertical: spacing.inset },
});
