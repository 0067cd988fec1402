import { type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, Text, View } from 'react-native';

import type { Transaction } from '../Api/generated';
import { Button } from '../Components/Button';
import { ErrorText } from '../Components/ErrorText';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { useSubmitForm } from '../Components/FieldForm/use-submit-form';
import { Icon } from '../Components/Icon';
import { Screen } from '../Components/Screen';
import { ScrollBody } from '../Components/ScrollBody';
import { describePurchase } from '../Components/TransactionCard';
import { UnsavedChangesGuard } from '../Components/UnsavedChangesGuard';
import { useAnnouncement } from '../Components/use-announcement';
import { formatDate, formatTime } from '../Formatting/dates';
import { formatCents } from '../Formatting/money';
import { formatTender } from '../Formatting/payments';
import { cleanText, joinSentences } from '../Formatting/text';
import { useAppSelector } from '../State/hooks';
import { useSendReceiptMutation } from '../State/payment-endpoints';
import { selectPaymentsEnabled } from '../State/session-slice';
import { isCardMethod } from '../Sync/payments/reader-state';
import { MAX_HEADLINE_SCALE, palette, spacing, textPresets } from '../theme';
import { type DetailRow, DetailsCard, LargeAmount } from './payment-cards';
import { RECEIPT_FIELDS, type ReceiptValues } from './payment-fields';

/** The default prompt says that nothing was saved, which staff could take to mean the payment. */
const UNSENT_RECEIPT_PROMPT = {
  title: 'Skip the receipt?',
  message: "The payment is recorded, but the receipt hasn't been sent to this address.",
  confirmLabel: 'Skip receipt',
  cancelLabel: 'Back to receipt',
};

function getDetailRows(transaction: Transaction): DetailRow[] {
  const { method, createdAt, invoiceBalanceCents, refundedCents } = transaction;
  return [
    { label: isCardMethod(method) ? 'Card' : 'Method', value: formatTender(transaction) },
    { label: 'Time', value: `${formatDate(createdAt)}, ${formatTime(createdAt)}` },
    { label: 'For', value: describePurchase(transaction) },
    { label: 'Refunded', value: refundedCents > 0 ? formatCents(refundedCents) : null },
    {
      label: 'Remaining',
      value: invoiceBalanceCents === null ? null : formatCents(invoiceBalanceCents),
    },
  ];
}

function describePayer({ status, contactName }: Transaction): string {
  if (status === 'refunded') {
    return contactName ? `Refunded to ${contactName}` : 'Refunded in full';
  }
  return contactName ? `Paid by ${contactName}` : 'Paid';
}

interface ReceiptViewProps {
  transaction: Transaction;
  onDone: () => void;
  /** A notice above the receipt. */
  children?: ReactNode;
}

export function ReceiptView({ transaction, onDone, children }: ReceiptViewProps): ReactElement {
  // A payment can finish after payments were turned off, and the server then sends no receipt.
  const canSend = useAppSelector(selectPaymentsEnabled);
  const [sendReceipt, sending] = useSendReceiptMutation();
  const form = useForm<ReceiptValues>({
    defaultValues: { email: transaction.receiptEmail ?? transaction.contactEmail ?? '' },
  });
  const sentMessage = sending.isSuccess ? `Receipt sent to ${sending.originalArgs?.email}` : null;
  useAnnouncement(
    sentMessage ?? joinSentences(formatCents(transaction.amountCents), describePayer(transaction)),
  );
  const { isDirty } = form.formState;
  const isSent = sending.isSuccess && !isDirty;

  const submitForm = useSubmitForm(form, async values => {
    Keyboard.dismiss();
    const { error } = await sendReceipt({ transaction, email: cleanText(values.email) });
    if (error === undefined) {
      form.reset(values);
    }
  });

  function getSendLabel(): string {
    if (sending.isError) {
      return 'Retry';
    }
    return isSent ? 'Send again' : 'Send';
  }

  return (
    <Screen
      title="Receipt"
      footer={
        <>
          {sending.isError && <ErrorText message="Receipt not sent" style={styles.failedMessage} />}
          {sentMessage !== null && (
            <Text maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.sentMessage}>
              {sentMessage}
            </Text>
          )}
          {canSend && (
            <Button
              label={getSendLabel()}
              kind={isSent ? 'outline' : 'primary'}
              isBusy={sending.isLoading}
              onPress={submitForm}
            />
          )}
          <Button label="Done" kind={isSent || !canSend ? 'primary' : 'outline'} onPress={onDone} />
        </>
      }
    >
      <ScrollBody>
        {children}
        <View style={styles.summary}>
          {transaction.status === 'refunded' ? (
            <Icon name="cash-refund" size={72} color={palette.warning} />
          ) : (
            <Icon name="check-circle" size={72} color={palette.success} />
          )}
          <LargeAmount amountCents={transaction.amountCents} />
          <Text numberOfLines={3} style={textPresets.message}>
            {describePayer(transaction)}
          </Text>
        </View>
        <DetailsCard rows={getDetailRows(transaction)} />
        {canSend && <FieldForm form={form} fields={RECEIPT_FIELDS} onSubmit={submitForm} />}
      </ScrollBody>
      <UnsavedChangesGuard isActive={isDirty} prompt={UNSENT_RECEIPT_PROMPT} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: spacing.gap },
  failedMessage: { ...textPresets.bodyBold, color: palette.error, textAlign: 'center' },
  sentMessage: { ...textPresets.bodyBold, color: palette.success, textAlign: 'center' },
});
