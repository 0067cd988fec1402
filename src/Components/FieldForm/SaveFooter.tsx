import type { ReactElement } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { UnsavedChangesGuard } from '../UnsavedChangesGuard';

interface SaveFooterProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSave: () => void;
}

/** A form screen's Save button with its error. It also asks before unsaved changes are left. */
export function SaveFooter<Values extends FieldValues>({
  form,
  onSave,
}: SaveFooterProps<Values>): ReactElement {
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });

  return (
    <>
      <ErrorText message={errors.root?.message} />
      <Button label="Save" isBusy={isSubmitting} onPress={onSave} />
      <UnsavedChangesGuard isActive={isDirty && !isSubmitting} />
    </>
  );
}
