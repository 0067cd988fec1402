import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import type { IconName } from '../Components/Icon';
import { IconRing } from '../Components/IconRing';
import { Screen } from '../Components/Screen';
import { ScrollBody } from '../Components/ScrollBody';
import { useAnnouncement } from '../Components/use-announcement';
import { joinSentences } from '../Formatting/text';
import { MAX_HEADLINE_SCALE, spacing, textPresets } from '../theme';
import { LargeAmount } from './payment-cards';

/** Below this window height, measured in units of the text size, the ring leaves room for the text. */
const COMPACT_HEIGHT = 600;

interface StatusLayoutProps {
  icon: IconName;
  color?: string;
  title: string;
  amountCents?: number;
  message?: string;
  detail: string;
  children?: ReactNode;
  footer: ReactNode;
  onClose?: () => void;
}

/** The frame of Collect and Failure. It announces each change of its text to screen readers. */
export function StatusLayout({
  icon,
  color,
  title,
  amountCents,
  message,
  detail,
  children,
  footer,
  onClose,
}: StatusLayoutProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  useAnnouncement(joinSentences(title, message, detail));

  return (
    <Screen onClose={onClose} footer={footer}>
      <ScrollBody contentStyle={styles.content}>
        <IconRing
          icon={icon}
          color={color}
          diameter={height / fontScale < COMPACT_HEIGHT ? 72 : undefined}
        />
        <Text role="heading" maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.title}>
          {title}
        </Text>
        {amountCents !== undefined && <LargeAmount amountCents={amountCents} />}
        {message !== undefined && <Text style={styles.message}>{message}</Text>}
        <Text style={textPresets.message}>{detail}</Text>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.inset },
  title: { ...textPresets.screenTitle, marginTop: spacing.gap, textAlign: 'center' },
  message: { ...textPresets.input, textAlign: 'center' },
});
