import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import type { PaymentMethod } from '../Api/generated';
import { Icon } from '../Components/Icon';
import { RadioCard } from '../Components/RadioCard';
import { RowContent } from '../Components/RowCard';
import { SectionHeader } from '../Components/SectionedList/SectionHeader';
import { METHOD_ICONS } from '../Components/TransactionCard';
import { METHOD_LABELS, TAP_UNSUPPORTED_MESSAGE } from '../Formatting/payments';
import { useAppSelector } from '../State/hooks';
import { selectReader } from '../State/payment-slice';
import { useReaderSummary } from '../State/payment-summaries';
import { spacing, textPresets } from '../theme';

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
    return (
      <RadioCard isSelected={method === selectedMethod} onSelect={() => onSelect(method)}>
        <RowContent
          title={METHOD_LABELS[method]}
          subtitle={subtitle}
          leading={<Icon name={METHOD_ICONS[method]} />}
        />
      </RadioCard>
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
});
