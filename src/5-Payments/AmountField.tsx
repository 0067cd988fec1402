import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { ErrorText } from '../Components/ErrorText';
import { formatCents, parseCents } from '../Formatting/money';
import { palette, spacing, textPresets } from '../theme';
import { LargeAmount } from './payment-cards';
import { getAmountCaption, getAmountError } from './payment-rules';
import type { PaymentDraft } from './use-payment-draft';

/** The width of a digit in `textPresets.largeAmount`, by which the underline follows the text. */
const DIGIT_WIDTH = 28;
const MIN_DIGIT_COUNT = 5;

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
    <View style={styles.field}>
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
          keyboardAppearance="dark"
          selectionColor={palette.accent}
          placeholderTextColor={palette.mutedText}
          maxFontSizeMultiplier={1}
          style={[
            styles.input,
            { width: (Math.max(value.length, MIN_DIGIT_COUNT) + 1) * DIGIT_WIDTH },
            error && styles.invalidInput,
          ]}
        />
      )}
      <Text style={styles.caption}>{getAmountCaption(subject, value)}</Text>
      <ErrorText message={error?.message} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.gap, paddingTop: spacing.gap },
  input: {
    ...textPresets.largeAmount,
    maxWidth: '100%',
    padding: 0,
    textAlign: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.accent,
  },
  invalidInput: { borderBottomColor: palette.error },
  caption: { ...textPresets.detail, textAlign: 'center' },
  error: { textAlign: 'center' },
});
