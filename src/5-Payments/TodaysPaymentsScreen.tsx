import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Transaction } from '../Api/generated';
import { zPaymentMethod } from '../Api/generated/zod.gen';
import { Screen } from '../Components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { SegmentedFilter } from '../Components/SectionedList/SegmentedFilter';
import { TransactionCard } from '../Components/TransactionCard';
import { useToday } from '../Components/use-today';
import { WarningCard } from '../Components/WarningCard';
import { formatLongDate } from '../Formatting/dates';
import { formatTransactionTotal, METHOD_LABELS, sumNetCents } from '../Formatting/payments';
import { formatCount, joinDetails } from '../Formatting/text';
import type { RootScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { selectStaffUser } from '../State/session-slice';
import { useDayTransactions } from '../State/use-day-transactions';
import { spacing, textPresets } from '../theme';
import { DetailsCard, LargeAmount } from './payment-cards';

const FILTERS = ['Everyone', 'Mine'] as const;

export function TodaysPaymentsScreen({
  navigation,
}: RootScreenProps<'TodaysPayments'>): ReactElement {
  const today = useToday();
  const staffUserId = useAppSelector(selectStaffUser)?.id;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('Everyone');
  const day = useDayTransactions(today);
  const transactions = useMemo(
    () =>
      day.transactions.filter(
        ({ createdBy }) => filter === 'Everyone' || createdBy === staffUserId,
      ),
    [day.transactions, filter, staffUserId],
  );
  const sections = useMemo(() => {
    function openReceipt(transaction: Transaction): void {
      navigation.navigate('Receipt', { transaction });
    }
    return [
      createSection({
        key: 'transactions',
        title: 'Payments',
        items: transactions,
        renderItem: transaction => (
          <TransactionCard transaction={transaction} showsPayer onPress={openReceipt} />
        ),
      }),
    ];
  }, [navigation, transactions]);

  function renderEmptyState(): ReactElement {
    switch (day.status) {
      case 'loading':
        return <LoadingState />;
      case 'readFailed':
        return <ErrorState onRetry={() => void day.refreshTransactions()} />;
      case 'downloadFailed':
        return (
          <EmptyState
            icon="cloud-off-outline"
            title="Couldn't get today's payments"
            message="Check the connection, then try again."
            action={{ label: 'Try again', onPress: () => void day.refreshTransactions() }}
          />
        );
      case 'ready':
        return (
          <EmptyState
            icon="receipt-text-outline"
            title="No payments today"
            message={`Payments that ${filter === 'Mine' ? 'you take' : 'your team takes'} appear here, with totals by method.`}
          />
        );
    }
  }

  return (
    <Screen title="Today's payments" onBack={() => navigation.goBack()}>
      <SegmentedFilter options={FILTERS} selectedOption={filter} onSelect={setFilter} />
      <SectionedList
        sections={sections}
        header={
          transactions.length > 0 ? (
            <DayTotals
              date={today}
              transactions={transactions}
              isStale={day.status === 'downloadFailed'}
            />
          ) : undefined
        }
        emptyState={renderEmptyState()}
        onRefresh={day.refreshTransactions}
      />
    </Screen>
  );
}

interface DayTotalsProps {
  date: string;
  transactions: Transaction[];
  isStale: boolean;
}

function DayTotals({ date, transactions, isStale }: DayTotalsProps): ReactElement {
  const hasRefunds = transactions.some(({ refundedCents }) => refundedCents > 0);
  const methodRows = zPaymentMethod.options.map(method => {
    const matches = transactions.filter(transaction => transaction.method === method);
    return {
      label: METHOD_LABELS[method],
      value: matches.length > 0 ? formatTransactionTotal(matches) : null,
    };
  });

  return (
    <View style={styles.totals}>
      {isStale && (
        <WarningCard
          title="Totals may be incomplete"
          message="Lapel couldn't reach the server, so these are the payments saved on this phone."
        />
      )}
      <LargeAmount amountCents={sumNetCents(transactions)} />
      <Text style={styles.caption}>
        {joinDetails(
          formatLongDate(date),
          formatCount(transactions.length, 'payment'),
          hasRefunds && 'After refunds',
        )}
      </Text>
      <DetailsCard rows={methodRows} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.tight, paddingVertical: spacing.gap },
  caption: { ...textPresets.caption, paddingBottom: spacing.gap },
});
