import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSubmitForm } from '../Components/FieldForm/use-submit-form';
import { showToast } from '../Components/toasts';
import { cleanText } from '../Formatting/text';
import {
  useCreateContactMutation,
  useEditContactMutation,
  useLazyFindDuplicateContactQuery,
} from '../State/contact-endpoints';
import type { LocalContact } from '../Storage/contacts';
import { CONTACT_FIELD_NAMES, type ContactFields } from '../Storage/pending-action';
import type { ContactValues } from './contact-fields';
import { DuplicateSheet } from './DuplicateSheet';

interface ContactFormOptions {
  /** The contact to edit. Without it, the form creates one that starts from `draft`. */
  contact?: LocalContact;
  draft?: Partial<ContactFields>;
  onSaved: (contactId: string) => void;
  onOpenDuplicate: (contactId: string) => void;
}

interface ContactFormState {
  form: UseFormReturn<ContactValues>;
  submitForm: () => void;
  /** The "Possible duplicate" sheet while it is open. The caller renders it. */
  duplicateSheet: ReactElement | null;
}

function toFormValues(fields: Partial<ContactFields>): ContactValues {
  const entries = CONTACT_FIELD_NAMES.map(name => [name, fields[name] ?? '']);
  return Object.fromEntries(entries) as ContactValues;
}

/** Validates, checks for a duplicate email and saves, for the contact form and for inline edits. */
export function useContactForm({
  contact,
  draft = {},
  onSaved,
  onOpenDuplicate,
}: ContactFormOptions): ContactFormState {
  // A download during the edit must not replace the version that conflicts are detected against.
  const [original] = useState(contact);
  const form = useForm({ defaultValues: toFormValues(original ?? draft) });
  const [duplicate, setDuplicate] = useState<LocalContact | null>(null);
  const [findDuplicateContact] = useLazyFindDuplicateContactQuery();
  const [createContact] = useCreateContactMutation();
  const [editContact] = useEditContactMutation();

  async function storeContact(values: ContactValues): Promise<string> {
    if (original === undefined) {
      return createContact(values).unwrap();
    }
    await editContact({ original, values }).unwrap();
    return original.id;
  }

  async function saveContact(values: ContactValues): Promise<void> {
    setDuplicate(null);
    onSaved(await storeContact(values));
    showToast('success', 'Contact saved');
  }

  async function saveUnlessDuplicate(values: ContactValues): Promise<void> {
    const email = cleanText(values.email).toLowerCase();
    const isNewEmail = email !== '' && email !== original?.email?.toLowerCase();
    const match = isNewEmail
      ? await findDuplicateContact({ email, excludedContactId: original?.id }).unwrap()
      : null;
    if (match === null) {
      await saveContact(values);
    } else {
      setDuplicate(match);
    }
  }

  const submitForm = useSubmitForm(form, saveUnlessDuplicate);
  const submitDuplicate = useSubmitForm(form, saveContact);
  const duplicateSheet = duplicate && (
    <DuplicateSheet
      duplicate={duplicate}
      onOpen={() => {
        setDuplicate(null);
        onOpenDuplicate(duplicate.id);
      }}
      onSaveAnyway={submitDuplicate}
      onClose={() => setDuplicate(null)}
    />
  );

  return { form, submitForm, duplicateSheet };
}
