import { type ReactElement, useCallback, useState } from 'react';

import { formatContactName } from '../Formatting/names';
import type { ContactSearchState } from '../Storage/contact-search-state';
import type { LocalContact } from '../Storage/contacts';
import { Button } from './Button';
import { ContactSearchResults } from './ContactSearchResults';
import { PickerField } from './FieldForm/PickerField';
import { EmptyState } from './screen-states';
import { Sheet } from './Sheet';

interface ContactPickerProps {
  label: string;
  contact: LocalContact | null;
  search: ContactSearchState;
  onChange: (contact: LocalContact | null) => void;
}

/** A field that links an optional contact, chosen in a sheet. */
export function ContactPicker({
  label,
  contact,
  search,
  onChange,
}: ContactPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectContact = useCallback(
    (selectedContact: LocalContact) => {
      setIsOpen(false);
      onChange(selectedContact);
    },
    [onChange],
  );

  return (
    <>
      <PickerField
        label={label}
        valueText={contact && formatContactName(contact)}
        placeholder="Choose a contact"
        icon="account-search-outline"
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Sheet
          title="Choose a contact"
          isFullHeight
          onClose={() => setIsOpen(false)}
          footer={<Button label="Cancel" kind="outline" onPress={() => setIsOpen(false)} />}
        >
          <ContactSearchResults
            search={search}
            onSelect={selectContact}
            noContactsState={<EmptyState title="No contacts on this phone" />}
            autoFocus
          />
        </Sheet>
      )}
    </>
  );
}
