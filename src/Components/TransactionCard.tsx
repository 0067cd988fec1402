import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Transaction } from '../Api/generated';
import { formatDayAndTime, formatTime } from '../Formatting/dates';
import { formatCents } from '../Formatting/money';
import { formatTender } from '../Formatting/payments';
import { joinDetails } from '../Formatting/text';
import { palette, textPresets } from '../theme';
import { Icon, type IconName } from './Icon';
import { RowCard } from './RowCard';

export const METHOD_ICONS: Record<Transaction['method'], IconName> = {
  tap: 'contactless-payment',
  reader: 'credit-card-wireless-outline',
  cash: 'cash',
  check: 'checkbook',
};

/** Returns what `transaction` paid for, such as `Invoice 2027-014`. */
export function describePurchase(transaction: Transaction): string {
  if (transaction.invoiceNumber !== null) {
    return `Invoice ${transaction.invoiceNumber}`;
  }
  return transaction.description || (transaction.eventName ?? 'Sale');
}

interface TransactionCardProps {
  transaction: Transaction;
  /** For one day's list of several payers: names the payer and collector, and omits the date. */
  showsPayer?: boolean;
  onPress?: (transaction: Transaction) => void;
}

export const TransactionCard = memo(function TransactionCard({
  transaction,
  showsPayer = false,
  onPress,
}: TransactionCardProps): ReactElement {
  const { createdAt, contactName, createdByName } = transaction;
  const purchase = describePurchase(transaction);
  const tender = formatTender(transaction);
  const payerSubtitle = [
    contactName && purchase,
    tender,
    joinDetails(formatTime(createdAt), createdByName),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <RowCard
      title={(showsPayer && contactName) || purchase}
      subtitle={showsPayer ? payerSubtitle : joinDetails(tender, formatDayAndTime(createdAt))}
      leading={<Icon name={METHOD_ICONS[transaction.method]} />}
      trailing={
        <View style={styles.amounts}>
          <Text style={styles.amount}>{formatCents(transaction.amountCents)}</Text>
          <Text style={transaction.refundedCents > 0 ? styles.refunded : styles.paid}>
            {describeStatus(transaction)}
          </Text>
        </View>
      }
      onPress={onPress && (() => onPress(transaction))}
    />
  );
});

function describeStatus({ status, refundedCents }: Transaction): string {
  if (status === 'refunded') {
    return 'Refunded';
  }
  return refundedCents > 0 ? `${formatCents(refundedCents)} refunded` : 'Paid';
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  amount: { ...textPresets.bodyBold, fontSize: 17 },
  paid: { ...textPresets.detail, color: palette.success },
  refunded: { ...textPresets.detail, color: palette.warning },
});
