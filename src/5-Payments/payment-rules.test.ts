import { buildContact, buildInvoice } from '../../tests/support/record-factories';
import { buildPaymentTerms, getAmountError } from './payment-rules';

const SALE = { kind: 'sale', contact: null } as const;
const INVOICE = {
  kind: 'invoice',
  contact: buildContact(),
  invoice: buildInvoice({ totalCents: 10_000, paidCents: 4000 }),
} as const;

describe('getAmountError', () => {
  test.each(['0.50', '40', '$1,118.50', '10000'])('accepts a sale of %s', amountText => {
    expect(getAmountError(SALE, 'tap', amountText)).toBeUndefined();
  });

  test.each(['0.49', '10000.01'])('refuses a cash sale of %s', amountText => {
    expect(getAmountError(SALE, 'cash', amountText)).toBe(
      'Enter an amount from $0.50 to $10,000.00',
    );
  });

  test.each(['', ' ', '0'])('asks for an amount given "%s"', amountText => {
    expect(getAmountError(INVOICE, 'cash', amountText)).toBe('Enter an amount');
  });

  test.each(['forty', '-5', '4.505', '1e3'])('refuses the text "%s"', amountText => {
    expect(getAmountError(SALE, 'tap', amountText)).toBe(
      'Enter dollars and cents, like 40 or 40.50',
    );
  });

  test.each(['0.01', '60'])('accepts %s in cash on a balance of $60.00', amountText => {
    expect(getAmountError(INVOICE, 'cash', amountText)).toBeUndefined();
  });

  test('refuses one cent more than the balance', () => {
    expect(getAmountError(INVOICE, 'cash', '60.01')).toBe(
      "That's more than the $60.00 left on this invoice.",
    );
  });

  test("does not apply a sale's maximum to an invoice", () => {
    const subject = { ...INVOICE, invoice: buildInvoice({ totalCents: 2_500_000 }) };

    expect(getAmountError(subject, 'tap', '25000')).toBeUndefined();
  });
});

describe('buildPaymentTerms', () => {
  const values = { amount: '$1,118.50', description: '', checkNumber: '1042' };

  test('converts the amount to cents', () => {
    expect(buildPaymentTerms(SALE, 'tap', values).amountCents).toBe(111_850);
  });

  test('drops a check number that was typed before a change of method', () => {
    expect(buildPaymentTerms(SALE, 'cash', values).checkNumber).toBeNull();
  });
});
