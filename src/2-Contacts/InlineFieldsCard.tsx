import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Card, CardDivider } from '../Components/Card';
import { ErrorText } from '../Components/ErrorText';
import type { FieldDescriptor } from '../Components/FieldForm/field-descriptor';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { IconButton } from '../Components/IconButton';
import { TextButton } from '../Components/TextButton';
import { UnsavedChangesGuard } from '../Components/UnsavedChangesGuard';
import type { LocalContact } from '../Storage/contacts';
import type { ContactFieldName } from '../Storage/pending-action';
import { MIN_TOUCH_SIZE, palette, spacing, textPresets } from '../theme';
import { type ContactValues, INLINE_DETAIL_FIELDS, INLINE_NAME_FIELDS } from './contact-fields';
import { useContactForm } from './use-contact-form';

interface InlineFieldsCardProps {
  contact: LocalContact;
  onOpenDuplicate: (contactId: string) => void;
}

/** Lists the contact's fields, each with a pencil that edits it inline. */
export function InlineFieldsCard({
  contact,
  onOpenDuplicate,
}: InlineFieldsCardProps): ReactElement {
  const [editedName, setEditedName] = useState<ContactFieldName | null>(null);
  // The screen's title already shows the name and company, so they start collapsed.
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = isExpanded
    ? [...INLINE_DETAIL_FIELDS, ...INLINE_NAME_FIELDS]
    : INLINE_DETAIL_FIELDS;

  return (
    <Card style={styles.card}>
      {fields.map((field, index) => (
        <Fragment key={field.name}>
          {index > 0 && <CardDivider />}
          {field.name === editedName ? (
            <FieldEditor
              contact={contact}
              field={field}
              onOpenDuplicate={onOpenDuplicate}
              onClose={() => setEditedName(null)}
            />
          ) : (
            <FieldValue
              label={field.label}
              value={contact[field.name]}
              // Opening a second editor would discard the first one's text.
              onEdit={editedName === null ? () => setEditedName(field.name) : undefined}
            />
          )}
        </Fragment>
      ))}
      {!isExpanded && (
        <>
          <CardDivider />
          <TextButton label="Show name and company" onPress={() => setIsExpanded(true)} />
        </>
      )}
    </Card>
  );
}

interface FieldValueProps {
  label: string;
  value: string | null;
  onEdit?: () => void;
}

function FieldValue({ label, value, onEdit }: FieldValueProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text style={textPresets.detail}>{label}</Text>
        <Text selectable style={value ? textPresets.body : textPresets.mutedBody}>
          {value || 'Not set'}
        </Text>
      </View>
      <View style={styles.pencil}>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            accessibleName={`Edit ${label.toLowerCase()}`}
            size={20}
            onPress={onEdit}
          />
        )}
      </View>
    </View>
  );
}

interface FieldEditorProps extends InlineFieldsCardProps {
  field: FieldDescriptor<ContactValues>;
  onClose: () => void;
}

function FieldEditor({ contact, field, onOpenDuplicate, onClose }: FieldEditorProps): ReactElement {
  const { form, submitForm, duplicateSheet } = useContactForm({
    contact,
    onSaved: onClose,
    onOpenDuplicate,
  });
  const { errors, isDirty } = form.formState;

  return (
    <View style={styles.editor}>
      <FieldForm
        form={form}
        fields={[field]}
        onSubmit={submitForm}
        autoFocus
        trailing={
          <>
            <IconButton
              icon="close"
              accessibleName="Cancel"
              color={palette.mutedText}
              onPress={onClose}
            />
            <IconButton icon="check-bold" accessibleName="Save" onPress={submitForm} />
          </>
        }
      />
      <ErrorText message={errors.root?.message} />
      {duplicateSheet}
      <UnsavedChangesGuard isActive={isDirty} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2, paddingVertical: spacing.gap },
  pencil: { width: MIN_TOUCH_SIZE, marginRight: -spacing.inset },
  editor: { paddingBottom: spacing.tight },
});
