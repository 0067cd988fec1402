import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { ErrorText } from '../Components/ErrorText';
import { INPUT_APPEARANCE_PROPS } from '../Components/FieldForm/input-appearance';
import { formatCents, parseCents } from '../Formatting/money';
import { palette, spacing, textPresets } from '../theme';
import { LargeAmount } from './payment-cards';
import { getAmountCaption, getAmountError } from './payment-rules';
import type { PaymentDraft } from './use-payment-draft';

export function AmountField({ draft }: { draft: PaymentDraft }): ReactElement {
  const { subject, form, method } = draft;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: 'amount',
    rules: { validate: text => getAmountError(subject, method, text) },
  });

  function handleBlur(): void {
    const amountCents = parseCents(value);
    if (amountCents !== null) {
      onChange(formatCents(amountCents));
    }
    onBlur();
  }

  return (
    <View collapsable={false} style={styles.field}>
      {subject.kind === 'registration' ? (
        <LargeAmount amountCents={subject.priceCents} />
      ) : (
        <TextInput
          ref={ref}
          aria-label="Amount"
          value={value}
          onChangeText={onChange}
          onBlur={handleBlur}
          placeholder="$0.00"
          inputMode="decimal"
          autoComplete="off"
          autoFocus={value === ''}
          selectTextOnFocus
          enterKeyHint="done"
          {...INPUT_APPEARANCE_PROPS}
          maxFontSizeMultiplier={1}
          style={[styles.input, error && styles.invalidInput]}
        />
      )}
      <Text style={textPresets.caption}>{getAmountCaption(subject, value)}</Text>
      <ErrorText message={error?.message} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.gap },
  // The frame is constant: with `selectTextOnFocus`, Android selects the text again on each layout.
  input: {
    ...textPresets.largeAmount,
    width: 308,
    height: 64,
    maxWidth: '100%',
    padding: 0,
    textAlign: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.accent,
  },
  invalidInput: { borderBottomColor: palette.error },
  error: { textAlign: 'center' },
});
