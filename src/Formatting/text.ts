const COUNT_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** Formats as `1 change` or `3 changes`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that have text with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that have text with a period, at which a screen reader pauses. */
export function joinSentences(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join('. ');
}

/**
 * Trims typed or pasted text, and removes lone surrogates and control characters other than tab
 * and line feed, which the server refuses.
 */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, '')
    .trim();
}
