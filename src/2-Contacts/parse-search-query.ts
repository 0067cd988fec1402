import { capitalizeWords } from '../Formatting/names';
import { cleanText } from '../Formatting/text';
import type { ContactValues } from './contact-fields';

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

/** Returns the contact fields that `query` most likely holds: an email, a phone or a name. */
export function parseSearchQuery(query: string): Partial<ContactValues> {
  const text = cleanText(query);
  if (text.includes('@')) {
    return { email: text };
  }
  if (PHONE_QUERY_PATTERN.test(text)) {
    return { phone: text };
  }
  const [firstName, ...otherWords] = capitalizeWords(text).split(/\s+/);
  return { firstName, lastName: otherWords.join(' ') };
}
