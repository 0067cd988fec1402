import { zReceiptRequest, zTransactionRequest } from '../Api/generated/zod.gen';
import { EMAIL_FIELD, type FieldDescriptor } from '../Components/FieldForm/field-descriptor';

export interface PaymentValues {
  amount: string;
  description: string;
  checkNumber: string;
}

export interface ReceiptValues {
  email: string;
}

export const DESCRIPTION_FIELDS: FieldDescriptor<PaymentValues>[] = [
  {
    name: 'description',
    label: 'Description',
    schema: zTransactionRequest.shape.description,
    inputProps: { placeholder: 'Optional', autoComplete: 'off' },
  },
];

export const CHECK_FIELDS: FieldDescriptor<PaymentValues>[] = [
  {
    name: 'checkNumber',
    label: 'Check number',
    schema: zTransactionRequest.shape.checkNumber,
    requiredMessage: 'Enter the check number',
    inputProps: { inputMode: 'numeric', autoComplete: 'off' },
  },
];

export const RECEIPT_FIELDS: FieldDescriptor<ReceiptValues>[] = [
  {
    ...EMAIL_FIELD,
    name: 'email',
    label: 'Email receipt to',
    schema: zReceiptRequest.shape.email,
    requiredMessage: 'Enter an email address, or tap Done to skip the receipt',
  },
];
