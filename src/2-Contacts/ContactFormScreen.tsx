import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { FieldForm } from '../Components/FieldForm/FieldForm';
import { SaveFooter } from '../Components/FieldForm/SaveFooter';
import { Screen } from '../Components/Screen';
import { QueryFallback } from '../Components/screen-states';
import { ScrollBody } from '../Components/ScrollBody';
import type { TabStackScreenProps } from '../route-params';
import { useGetContactQuery } from '../State/contact-endpoints';
import type { LocalContact } from '../Storage/contacts';
import { CONTACT_FORM_FIELDS } from './contact-fields';
import { parseSearchQuery } from './parse-search-query';
import { useContactForm } from './use-contact-form';

type ScreenProps = TabStackScreenProps<'ContactForm'>;

export function ContactFormScreen(props: ScreenProps): ReactElement {
  const { contactId } = props.route.params;
  const contactQuery = useGetContactQuery(contactId ?? skipToken);

  if (contactId !== undefined && !contactQuery.data) {
    return (
      <Screen title="Edit contact" onBack={() => props.navigation.goBack()}>
        <QueryFallback query={contactQuery} />
      </Screen>
    );
  }
  return <ContactForm {...props} contact={contactQuery.data ?? undefined} />;
}

function ContactForm({
  navigation,
  route,
  contact,
}: ScreenProps & { contact?: LocalContact }): ReactElement {
  const { form, submitForm, duplicateSheet } = useContactForm({
    contact,
    draft: parseSearchQuery(route.params.searchQuery ?? ''),
    onSaved: contactId =>
      contact ? navigation.goBack() : navigation.replace('ContactDetail', { contactId }),
    onOpenDuplicate: contactId => navigation.push('ContactDetail', { contactId }),
  });

  return (
    <Screen
      title={contact ? 'Edit contact' : 'New contact'}
      onBack={() => navigation.goBack()}
      footer={<SaveFooter form={form} onSave={submitForm} />}
    >
      <ScrollBody>
        <FieldForm form={form} fields={CONTACT_FORM_FIELDS} autoFocus={!contact} />
      </ScrollBody>
      {duplicateSheet}
    </Screen>
  );
}
