import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, Text } from 'react-native';

import { zNewNote } from '../Api/generated/zod.gen';
import { Button } from '../Components/Button';
import { ButtonRow } from '../Components/ButtonRow';
import { ErrorText } from '../Components/ErrorText';
import type { FieldDescriptor } from '../Components/FieldForm/field-descriptor';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { useSubmitForm } from '../Components/FieldForm/use-submit-form';
import { Sheet, SheetMessage } from '../Components/Sheet';
import { showToast } from '../Components/toasts';
import { cleanText, formatNumber } from '../Formatting/text';
import { useAddNoteMutation } from '../State/contact-endpoints';
import { palette, spacing, textPresets } from '../theme';

interface NoteValues {
  body: string;
}

const MAX_NOTE_LENGTH = Number(zNewNote.shape.body.maxLength);

const NOTE_FIELD: FieldDescriptor<NoteValues> = {
  name: 'body',
  label: 'Note',
  schema: zNewNote.shape.body,
  requiredMessage: 'Write a note first',
  inputProps: {
    multiline: true,
    placeholder: 'Your whole team can read this.',
    style: { minHeight: 110, maxHeight: 160, textAlignVertical: 'top' },
  },
};

interface NoteComposerSheetProps {
  contactId: string;
  onClose: () => void;
}

export function NoteComposerSheet({ contactId, onClose }: NoteComposerSheetProps): ReactElement {
  const form = useForm<NoteValues>({ defaultValues: { body: '' } });
  const { errors, isSubmitting } = form.formState;
  const characterCount = cleanText(useWatch({ control: form.control, name: 'body' })).length;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [addNote] = useAddNoteMutation();
  const submitForm = useSubmitForm(form, async ({ body }) => {
    await addNote({ contactId, body }).unwrap();
    onClose();
    showToast('success', 'Note saved');
  });

  function requestClose(): void {
    if (characterCount === 0) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  const saveControls = (
    <>
      <ErrorText message={errors.root?.message} />
      <ButtonRow>
        <Button label="Cancel" kind="outline" onPress={requestClose} />
        <Button label="Save" kind="accent" isBusy={isSubmitting} onPress={submitForm} />
      </ButtonRow>
    </>
  );
  // "Keep editing" takes the position of "Cancel", so that a double tap discards nothing.
  const discardControls = (
    <>
      <SheetMessage>Discard this note? It hasn't been saved.</SheetMessage>
      <ButtonRow>
        <Button label="Keep editing" kind="accent" onPress={() => setIsConfirmingDiscard(false)} />
        <Button label="Discard" kind="outline" onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title="New note"
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardControls : saveControls}
    >
      <FieldForm form={form} fields={[NOTE_FIELD]} autoFocus />
      <Text style={[styles.counter, characterCount > MAX_NOTE_LENGTH && styles.exceededCounter]}>
        {`${formatNumber(characterCount)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counter: { ...textPresets.detail, marginTop: -spacing.gap, textAlign: 'right' },
  exceededCounter: { color: palette.error },
});
