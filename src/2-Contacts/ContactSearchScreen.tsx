import { type ReactElement, useCallback } from 'react';
import { Keyboard } from 'react-native';

import { ContactSearchResults } from '../Components/ContactSearchResults';
import { Screen } from '../Components/Screen';
import { SyncedEmptyState } from '../Components/screen-states';
import type { TabStackScreenProps } from '../route-params';
import { useSyncNowMutation } from '../State/download-endpoints';
import { useAppSelector } from '../State/hooks';
import { selectSyncStatus } from '../State/sync-slice';
import { useContactSearch } from '../State/use-contact-search';
import type { LocalContact } from '../Storage/contacts';

export function ContactSearchScreen({
  navigation,
}: TabStackScreenProps<'ContactSearch'>): ReactElement {
  const search = useContactSearch();
  const syncStatus = useAppSelector(selectSyncStatus);
  const [syncNow] = useSyncNowMutation();
  const openContact = useCallback(
    (contact: LocalContact) => {
      Keyboard.dismiss();
      navigation.navigate('ContactDetail', { contactId: contact.id });
    },
    [navigation],
  );

  function openEmptyForm(): void {
    navigation.navigate('ContactForm', {});
  }

  return (
    <Screen title="Contacts">
      <ContactSearchResults
        search={search}
        onSelect={openContact}
        onCreate={() => navigation.navigate('ContactForm', { searchQuery: search.query })}
        noContactsState={
          <SyncedEmptyState
            syncStatus={syncStatus}
            onSync={syncNow}
            icon="account-multiple-outline"
            title="No contacts yet"
            action={{ label: 'Create contact', onPress: openEmptyForm }}
          />
        }
        onRefresh={syncNow}
        addButton={{ accessibleName: 'New contact', onPress: openEmptyForm }}
      />
    </Screen>
  );
}
