import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon, type IconName } from '../Components/Icon';
import { TextButton, type LabeledAction } from '../Components/TextButton';
import { MAX_HEADLINE_SCALE, palette, radii, spacing, textPresets } from '../theme';
import type { ResultMessage, ResultTone } from './result-messages';

const TONE_STYLES: Record<ResultTone, { color: string; icon: IconName }> = {
  success: { color: palette.success, icon: 'check-circle' },
  duplicate: { color: palette.warning, icon: 'alert' },
  refusal: { color: palette.error, icon: 'close-octagon' },
  undo: { color: palette.accent, icon: 'undo-variant' },
};

interface ResultCardProps {
  message: ResultMessage;
  action: LabeledAction | null;
  onOpenContact: (contactId: string) => void;
}

/** Its text scales less than other text, because a result must be readable without scrolling. */
export function ResultCard({ message, action, onOpenContact }: ResultCardProps): ReactElement {
  const { color, icon } = TONE_STYLES[message.tone];
  // An admission's detail is a company name, which could cover the camera. A reason is never cut.
  const maxDetailLines = message.tone === 'success' ? 2 : undefined;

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
          {message.detail !== '' && <DetailText text={message.detail} maxLines={maxDetailLines} />}
        </View>
        {action && (
          <View style={styles.side}>
            <ResultLink {...action} />
          </View>
        )}
      </View>
      {message.alerts.map(({ contactId, text }) => (
        <View key={contactId} style={[styles.row, styles.alert]}>
          <View style={styles.text}>
            <DetailText text={text} />
          </View>
          <ResultLink label="Open record" onPress={() => onOpenContact(contactId)} />
        </View>
      ))}
    </View>
  );
}

function ResultLink(action: LabeledAction): ReactElement {
  return (
    <TextButton {...action} labelStyle={styles.link} maxFontSizeMultiplier={MAX_HEADLINE_SCALE} />
  );
}

function DetailText({ text, maxLines }: { text: string; maxLines?: number }): ReactElement {
  return (
    <Text style={styles.detail} numberOfLines={maxLines} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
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
