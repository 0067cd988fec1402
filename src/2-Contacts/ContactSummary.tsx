import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MembershipChip } from '../Components/ContactCard';
import { Icon } from '../Components/Icon';
import { Chevron, RowCard } from '../Components/RowCard';
import { getDistinctCompany } from '../Formatting/names';
import type { TabStackScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { selectPaymentsEnabled } from '../State/session-slice';
import type { ContactRecord } from '../Storage/contact-record';
import { palette, spacing, textPresets, typefaces, MAX_HEADLINE_SCALE } from '../theme';
import { BalanceCard, OrganizationCard } from './contact-cards';
import { ContactLinkButtons } from './ContactLinkButtons';
import { InlineFieldsCard } from './InlineFieldsCard';

interface ContactSummaryProps {
  record: ContactRecord;
  /** Set while an edit of this contact waits for a choice between two values. */
  onReviewConflict?: () => void;
}

/** The part of the contact's record above its notes, tasks and payments. */
export function ContactSummary({ record, onReviewConflict }: ContactSummaryProps): ReactElement {
  const navigation = useNavigation<TabStackScreenProps<'ContactDetail'>['navigation']>();
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);
  const { contact, organization, invoices } = record;
  const company = getDistinctCompany(contact);

  function openContact(contactId: string): void {
    navigation.push('ContactDetail', { contactId });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.membership}>
        {company ? (
          <Text maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.company}>
            {company}
          </Text>
        ) : null}
        <MembershipChip status={contact.membershipStatus} />
      </View>
      {onReviewConflict && (
        <RowCard
          title="Your edit needs attention"
          subtitle="Someone else changed the same detail."
          leading={<Icon name="alert-circle-outline" color={palette.error} />}
          trailing={<Chevron />}
          onPress={onReviewConflict}
        />
      )}
      <ContactLinkButtons contact={contact} />
      <BalanceCard
        balanceCents={contact.balanceCents}
        invoices={invoices}
        paymentsEnabled={paymentsEnabled}
        onTakePayment={() =>
          navigation.navigate('PaymentAmount', { kind: 'sale', contactId: contact.id })
        }
        onPayInvoice={invoiceId =>
          navigation.navigate('PaymentAmount', {
            kind: 'invoice',
            contactId: contact.id,
            invoiceId,
          })
        }
      />
      {organization && (
        <OrganizationCard
          organization={organization}
          onPress={() => openContact(organization.id)}
        />
      )}
      <InlineFieldsCard contact={contact} onOpenDuplicate={openContact} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, paddingBottom: spacing.tight },
  membership: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.inset,
    rowGap: spacing.tight,
  },
  company: {
    ...textPresets.cardTitle,
    maxWidth: '100%',
    fontFamily: typefaces.serif,
    textAlign: 'center',
  },
});
