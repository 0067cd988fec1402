import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon, type IconName } from '../Components/Icon';
import { SplitRow } from '../Components/SplitRow';
import { TextButton } from '../Components/TextButton';
import { MAX_HEADLINE_SCALE, palette, radii, spacing, textPresets } from '../theme';
import type { ResultMessage, ResultTone } from './result-messages';

const TONE_STYLES: Record<ResultTone, { color: string; icon: IconName }> = {
  success: { color: palette.success, icon: 'check-circle' },
  duplicate: { color: palette.warning, icon: 'alert' },
  refusal: { color: palette.error, icon: 'close-octagon' },
  undo: { color: palette.accent, icon: 'undo-variant' },
};

export interface ResultAction {
  label: string;
  onPress: () => void;
}

interface ResultCardProps {
  message: ResultMessage;
  action: ResultAction | null;
  onOpenContact: (contactId: string) => void;
}

export function ResultCard({ message, action, onOpenContact }: ResultCardProps): ReactElement {
  const { color, icon } = TONE_STYLES[message.tone];

  return (
    <View testID="check-in-result" style={[styles.card, { backgroundColor: color }]}>
      <View style={styles.row}>
        <Icon name={icon} size={36} color={palette.textOnFill} />
        <View style={styles.text}>
          <Text style={styles.title} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
            {message.title}
          </Text>
          {message.detail !== '' && <Text style={styles.detail}>{message.detail}</Text>}
        </View>
        {action && <TextButton {...action} labelStyle={styles.link} />}
      </View>
      {message.alerts.map(({ contactId, text }) => (
        <SplitRow
          key={contactId}
          style={styles.alert}
          trailing={
            <TextButton
              label="Open record"
              labelStyle={styles.link}
              onPress={() => onOpenContact(contactId)}
            />
          }
        >
          <Text style={styles.detail}>{text}</Text>
        </SplitRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.inset, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.inset },
  text: { flex: 1, paddingVertical: spacing.gap },
  title: { ...textPresets.cardTitle, color: palette.textOnFill },
  detail: { ...textPresets.body, color: palette.textOnFill },
  link: { color: palette.textOnFill, textDecorationLine: 'underline' },
  alert: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.scrim },
});
