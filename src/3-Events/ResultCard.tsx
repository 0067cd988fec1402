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
        <View style={styles.side}>
          <Icon name={icon} size={32} color={palette.textOnFill} />
        </View>
        <View style={styles.text}>
          <Text style={styles.title} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
            {message.title}
          </Text>
          {message.detail !== '' && <DetailText text={message.detail} />}
        </View>
        {action && (
          <View style={styles.side}>
            <TextButton {...action} labelStyle={styles.link} />
          </View>
        )}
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
          <DetailText text={text} />
        </SplitRow>
      ))}
    </View>
  );
}

/** Its scaling is limited like the title's, because a result must be readable without scrolling. */
function DetailText({ text }: { text: string }): ReactElement {
  return (
    <Text style={styles.detail} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, borderRadius: radii.card },
  row: { flexDirection: 'row', columnGap: spacing.gap },
  // The height of a two-line result, so that a longer one keeps its icon and action at the top.
  side: { height: 60, justifyContent: 'center' },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.gap },
  title: { ...textPresets.cardTitle, color: palette.textOnFill },
  detail: { ...textPresets.body, fontSize: 14, color: palette.textOnFill },
  link: { color: palette.textOnFill, textDecorationLine: 'underline' },
  alert: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.scrim },
});
