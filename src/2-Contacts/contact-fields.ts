import { zNewContact } from '../Api/generated/zod.gen';
import {
  EMAIL_FIELD,
  type FieldDescriptor,
  NAME_INPUT_PROPS,
} from '../Components/FieldForm/field-descriptor';
import { CONTACT_FIELD_LABELS } from '../Formatting/contact-labels';
import type { ContactFieldName } from '../Storage/pending-action';

export type ContactValues = Record<ContactFieldName, string>;

type ContactField = FieldDescriptor<ContactValues>;

const NAME_REQUIRED_MESSAGE = 'Enter a first or last name';

function defineField(name: ContactFieldName, options: Partial<ContactField>): ContactField {
  return { name, label: CONTACT_FIELD_LABELS[name], schema: zNewContact.shape[name], ...options };
}

const firstName = defineField('firstName', {
  requiredMessage: NAME_REQUIRED_MESSAGE,
  alternativeName: 'lastName',
  inputProps: NAME_INPUT_PROPS,
});
const lastName = defineField('lastName', { inputProps: NAME_INPUT_PROPS });
const company = defineField('company', { inputProps: NAME_INPUT_PROPS });
const email = defineField('email', EMAIL_FIELD);
const phone = defineField('phone', {
  invalidMessage: 'Enter a phone number with 7 to 15 digits',
  inputProps: { inputMode: 'tel', autoComplete: 'off' },
});
const address = defineField('address', { inputProps: NAME_INPUT_PROPS });

export const CONTACT_FORM_FIELDS = [firstName, lastName, company, email, phone, address];

export const INLINE_DETAIL_FIELDS = [phone, email, address];

/** Each of these is edited alone, so both name fields enforce the rule that one has text. */
export const INLINE_NAME_FIELDS: ContactField[] = [
  firstName,
  { ...lastName, requiredMessage: NAME_REQUIRED_MESSAGE, alternativeName: 'firstName' },
  company,
];
