import { type ReactElement, useCallback } from 'react';
import { Keyboard } from 'react-native';

import { ContactSearchResults } from '../Components/ContactSearchResults';
import { Screen } from '../Components/Screen';
import type { TabStackScreenProps } from '../route-params';
import { useSyncNowMutation } from '../State/download-endpoints';
import { useContactSearch } from '../State/use-contact-search';
import type { LocalContact } from '../Storage/contacts';

export function ContactSearchScreen({
  navigation,
}: TabStackScreenProps<'ContactSearch'>): ReactElement {
  const search = useContactSearch();
  const [syncNow] = useSyncNowMutation();
  const openContact = useCallback(
    (contact: LocalContact) => {
      Keyboard.dismiss();
      navigation.navigate('ContactDetail', { contactId: contact.id });
    },
    [navigation],
  );

  return (
    <Screen title="Contacts">
      <ContactSearchResults
        search={search}
        onSelect={openContact}
        onCreate={() => navigation.navigate('ContactForm', { searchQuery: search.query })}
        onRefresh={syncNow}
        addButton={{
          accessibleName: 'New contact',
          onPress: () => navigation.navigate('ContactForm', {}),
        }}
      />
    </Screen>
  );
}
