interface ContactName {
  firstName: string;
  lastName: string;
  company: string | null;
}

export function formatContactName({ firstName, lastName }: Omit<ContactName, 'company'>): string {
  return `${firstName} ${lastName}`.trim();
}

/** Returns `company`, or null for an organization, whose name already is its company. */
export function getDistinctCompany(contact: ContactName): string | null {
  return contact.company === formatContactName(contact) ? null : contact.company;
}

/** Returns the first letter or digit of each of the first two words that have one. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Capitalizes the first letter of each word, for a name that was typed in a search field. */
export function capitalizeWords(text: string): string {
  return text.replace(/(^|\s)\S/g, wordStart => wordStart.toUpperCase());
}
