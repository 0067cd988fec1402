const EXTENSION_PATTERN = /(?:extension|ext|x|#)[\s.:]*(\d{1,6})\D*$/i;

/** Returns the digits of `phone`, with its leading `+` and without its extension. */
function getDialableNumber(phone: string): string {
  const digits = phone.replace(EXTENSION_PATTERN, '').replace(/\D/g, '');
  return /^\D*\+/.test(phone) ? `+${digits}` : digits;
}

/** Both platforms' dialers pause at a comma and then send the remaining digits. */
export function buildCallUrl(phone: string): string {
  const extension = EXTENSION_PATTERN.exec(phone)?.[1];
  return `tel:${getDialableNumber(phone)}${extension ? `,${extension}` : ''}`;
}

export function buildTextUrl(phone: string): string {
  return `sms:${getDialableNumber(phone)}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
