import { cleanText } from '../Formatting/text';
import type { ContactValues } from './contact-fields';

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Returns the contact fields that `query` most likely holds: an email, a phone or a name. */
export function parseSearchQuery(query: string): Partial<ContactValues> {
  const text = cleanText(query);
  if (text.includes('@')) {
    return { email: text };
  }
  if (PHONE_QUERY_PATTERN.test(text)) {
    return { phone: text };
  }
  const [firstName, ...otherWords] = text.split(/\s+/).map(capitalizeWord);
  return { firstName, lastName: otherWords.join(' ') };
}
