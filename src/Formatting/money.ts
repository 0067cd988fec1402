const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

// A comma before one or two final digits is the decimal key of a phone set to another region.
const AMOUNT_PATTERN = /^\$?\s*([1-9]\d{0,2}(?:,\d{3}){1,2}|\d{0,9})(?:[.,](\d{0,2}))?$/;

export function formatCents(amountCents: number): string {
  return DOLLAR_FORMAT.format(amountCents / 100);
}

/** Parses dollars such as `40`, `40.5` or `$1,118.50` to cents. Returns null for other text. */
export function parseCents(text: string): number | null {
  const [, dollarDigits = '', centDigits = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (dollarDigits === '' && centDigits === '') {
    return null;
  }
  return Number(dollarDigits.replaceAll(',', '')) * 100 + Number(centDigits.padEnd(2, '0'));
}
