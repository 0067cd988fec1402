import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Invoice } from '../Api/generated';
import { Button } from '../Components/Button';
import { Card, CardDivider } from '../Components/Card';
import { Chip } from '../Components/Chip';
import { MembershipChip } from '../Components/ContactCard';
import { Icon } from '../Components/Icon';
import { RowCard } from '../Components/RowCard';
import { SplitRow } from '../Components/SplitRow';
import { formatDate, formatDayAndTime } from '../Formatting/dates';
import { formatCents } from '../Formatting/money';
import { formatContactName } from '../Formatting/names';
import { joinDetails } from '../Formatting/text';
import type { LocalContact } from '../Storage/contacts';
import type { LocalNote } from '../Storage/notes';
import { palette, spacing, textPresets } from '../theme';

interface BalanceCardProps {
  balanceCents: number;
  invoices: Invoice[];
  paymentsEnabled: boolean;
  onTakePayment: () => void;
  onPayInvoice: (invoiceId: string) => void;
}

export function BalanceCard({
  balanceCents,
  invoices,
  paymentsEnabled,
  onTakePayment,
  onPayInvoice,
}: BalanceCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SplitRow
        trailing={
          paymentsEnabled && <Button label="Take payment" kind="outline" onPress={onTakePayment} />
        }
      >
        <Text style={textPresets.detail}>Balance</Text>
        <Text style={textPresets.amount}>{formatCents(balanceCents)}</Text>
      </SplitRow>
      {invoices.map(invoice => (
        <Fragment key={invoice.id}>
          <CardDivider />
          <SplitRow
            trailing={
              paymentsEnabled && (
                <Button
                  label="Pay invoice"
                  accessibleName={`Pay invoice ${invoice.number}`}
                  kind="accent"
                  onPress={() => onPayInvoice(invoice.id)}
                />
              )
            }
          >
            <Text style={textPresets.body}>{`Invoice ${invoice.number}`}</Text>
            <Text style={textPresets.detail}>{describeInvoice(invoice)}</Text>
          </SplitRow>
        </Fragment>
      ))}
    </Card>
  );
}

function describeInvoice({ totalCents, paidCents, dueDate }: Invoice): string {
  const total = formatCents(totalCents);
  return joinDetails(
    paidCents > 0 ? `${formatCents(totalCents - paidCents)} of ${total}` : total,
    dueDate ? `due ${formatDate(dueDate)}` : 'no due date',
  );
}

interface OrganizationCardProps {
  organization: LocalContact;
  onPress: () => void;
}

/** Dues are billed to organizations, so a person's record shows their organization's balance. */
export function OrganizationCard({ organization, onPress }: OrganizationCardProps): ReactElement {
  return (
    <RowCard
      title={formatContactName(organization)}
      subtitle={`Organization balance ${formatCents(organization.balanceCents)}`}
      leading={<Icon name="domain" />}
      trailing={<MembershipChip status={organization.membershipStatus} />}
      onPress={onPress}
    />
  );
}

export function NoteCard({ note }: { note: LocalNote }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text selectable style={textPresets.body}>
        {note.body}
      </Text>
      <SplitRow
        trailing={note.isPending && <Chip label="Waiting to sync" color={palette.warning} />}
      >
        <Text style={textPresets.detail}>
          {joinDetails(note.authorName, formatDayAndTime(note.createdAt))}
        </Text>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
