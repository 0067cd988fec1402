const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Formats 111850 as "$1,118.50". */
export function formatCents(cents: number): string {
  return dollarFormat.format(cents / 100);
}
