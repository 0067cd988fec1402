import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { PaymentMethod } from '../Api/generated';
import { formatCents } from '../Formatting/money';
import { useAppSelector } from '../State/hooks';
import { selectReader } from '../State/payment-slice';
import type { LocalContact } from '../Storage/contacts';
import type { PaymentSubject } from '../Storage/payment-subject';
import type { PaymentValues } from './payment-fields';
import { getDueCents } from './payment-rules';

/** What staff have entered. It outlives the amount form, so Change method returns to it unchanged. */
export interface PaymentDraft {
  /** A sale's subject has the contact that staff chose. */
  subject: PaymentSubject;
  form: UseFormReturn<PaymentValues>;
  method: PaymentMethod;
  setMethod: (method: PaymentMethod) => void;
  setContact: (contact: LocalContact | null) => void;
}

export function usePaymentDraft(subject: PaymentSubject): PaymentDraft {
  const reader = useAppSelector(selectReader);
  const [method, setMethod] = useState<PaymentMethod>(reader.method ?? 'tap');
  const [contact, setContact] = useState(subject.kind === 'sale' ? subject.contact : null);
  const dueCents = getDueCents(subject);
  // The amount follows a new balance or price unless staff have typed their own.
  const form = useForm<PaymentValues>({
    values: {
      amount: dueCents === null ? '' : formatCents(dueCents),
      description: '',
      checkNumber: '',
    },
    resetOptions: { keepDirtyValues: true },
  });

  return {
    subject: subject.kind === 'sale' ? { kind: 'sale', contact } : subject,
    form,
    method: method === 'tap' && !reader.supportsTapToPay ? 'reader' : method,
    setMethod,
    setContact,
  };
}
