import { memo, type ReactElement } from 'react';

import type { MembershipStatus } from '../Api/generated';
import { formatContactName, getDistinctCompany } from '../Formatting/names';
import type { LocalContact } from '../Storage/contacts';
import { palette } from '../theme';
import { Chip, type ChipProps } from './Chip';
import { PersonCard } from './PersonCard';

const MEMBERSHIP_CHIPS: Record<MembershipStatus, ChipProps> = {
  active: { label: 'Active', color: palette.success },
  lapsed: { label: 'Lapsed', color: palette.error },
  prospect: { label: 'Prospect', color: palette.accent },
  none: { label: 'None', color: palette.mutedText },
};

export function MembershipChip({ status }: { status: MembershipStatus }): ReactElement {
  return <Chip {...MEMBERSHIP_CHIPS[status]} />;
}

interface ContactCardProps {
  contact: LocalContact;
  onPress?: (contact: LocalContact) => void;
}

export const ContactCard = memo(function ContactCard({
  contact,
  onPress,
}: ContactCardProps): ReactElement {
  return (
    <PersonCard
      person={{ name: formatContactName(contact), company: getDistinctCompany(contact) }}
      trailing={<MembershipChip status={contact.membershipStatus} />}
      onPress={onPress && (() => onPress(contact))}
    />
  );
});
