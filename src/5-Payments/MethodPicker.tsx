import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { PaymentMethod } from '../Api/generated';
import { Card } from '../Components/Card';
import { Icon } from '../Components/Icon';
import { SectionHeader } from '../Components/SectionedList/SectionHeader';
import { METHOD_ICONS } from '../Components/TransactionCard';
import { METHOD_LABELS, TAP_UNSUPPORTED_MESSAGE } from '../Formatting/payments';
import { useAppSelector } from '../State/hooks';
import { selectReader } from '../State/payment-slice';
import { useReaderSummary } from '../State/payment-summaries';
import { palette, spacing, statePresets, textPresets } from '../theme';

/** Apple requires this wording on each control that starts a tap. */
export const APPLE_TAP_LABEL = Platform.OS === 'ios' ? 'Tap to Pay on iPhone' : undefined;

interface MethodPickerProps {
  selectedMethod: PaymentMethod;
  onSelect: (method: PaymentMethod) => void;
}

export function MethodPicker({ selectedMethod, onSelect }: MethodPickerProps): ReactElement {
  const { supportsTapToPay, pairedReader } = useAppSelector(selectReader);
  const readerSummary = useReaderSummary();

  function renderOption(method: PaymentMethod, subtitle?: string): ReactElement {
    const isSelected = method === selectedMethod;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(method)}
        style={({ pressed }) => pressed && statePresets.pressed}
      >
        <Card style={[styles.option, isSelected && styles.selectedOption]}>
          <Icon name={METHOD_ICONS[method]} />
          <View style={styles.labels}>
            <Text style={textPresets.cardTitle}>{METHOD_LABELS[method]}</Text>
            {subtitle !== undefined && <Text style={textPresets.detail}>{subtitle}</Text>}
          </View>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? palette.accent : palette.mutedText}
          />
        </Card>
      </Pressable>
    );
  }

  return (
    <View>
      <SectionHeader title="Method" />
      <View role="radiogroup" aria-label="Method" style={styles.options}>
        {supportsTapToPay &&
          renderOption('tap', APPLE_TAP_LABEL ?? 'Contactless cards and wallets')}
        {supportsTapToPay === false && (
          <Text style={textPresets.detail}>{TAP_UNSUPPORTED_MESSAGE}</Text>
        )}
        {renderOption('reader', pairedReader ? readerSummary : 'Not paired · Continue to pair one')}
        {renderOption('cash')}
        {renderOption('check')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.gap },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    borderWidth: 1,
    borderColor: palette.card,
  },
  selectedOption: { borderColor: palette.accent },
  labels: { flex: 1 },
});
