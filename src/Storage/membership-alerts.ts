import { formatContactName } from '../Formatting/names';
import type { SqlExecutor } from '../Services/sqlite';
import { type LocalContact, readContact } from './contacts';

export interface MembershipAlert {
  contactId: string;
  /** Null when the alert is about the attendee's own record. */
  organizationName: string | null;
  isLapsed: boolean;
  balanceCents: number;
}

function buildAlert(contact: LocalContact, organizationName: string | null): MembershipAlert {
  return {
    contactId: contact.id,
    organizationName,
    isLapsed: contact.membershipStatus === 'lapsed',
    balanceCents: contact.balanceCents,
  };
}

/**
 * Returns an alert for each balance of the contact and of their organization. A lapse is reported
 * once, because a person usually shares the organization's status.
 */
export async function listMembershipAlerts(
  executor: SqlExecutor,
  contactId: string,
): Promise<MembershipAlert[]> {
  const contact = await readContact(executor, contactId);
  if (contact === null) {
    return [];
  }
  const candidates = [buildAlert(contact, null)];
  const organization =
    contact.organizationContactId && (await readContact(executor, contact.organizationContactId));
  if (organization) {
    candidates.push(buildAlert(organization, formatContactName(organization)));
  }

  const balanceAlerts = candidates.filter(alert => alert.balanceCents > 0);
  const lapseAlert = [...balanceAlerts, ...candidates].find(alert => alert.isLapsed);
  return candidates.filter(alert => alert === lapseAlert || balanceAlerts.includes(alert));
}
