import type { ReactElement } from 'react';

import { Button } from '../Components/Button';
import { ContactCard } from '../Components/ContactCard';
import { Sheet, SheetMessage } from '../Components/Sheet';
import { TextButton } from '../Components/TextButton';
import type { LocalContact } from '../Storage/contacts';

interface DuplicateSheetProps {
  duplicate: LocalContact;
  onOpen: () => void;
  onSaveAnyway: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicate,
  onOpen,
  onSaveAnyway,
  onClose,
}: DuplicateSheetProps): ReactElement {
  return (
    <Sheet title="Possible duplicate" onClose={onClose}>
      <SheetMessage>{`This contact already uses ${duplicate.email}.`}</SheetMessage>
      <ContactCard contact={duplicate} />
      <Button label="Open existing record" onPress={onOpen} />
      <Button label="Save anyway" kind="outline" onPress={onSaveAnyway} />
      <TextButton label="Keep editing" onPress={onClose} />
    </Sheet>
  );
}
