import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { SAVE_FAILED_MESSAGE } from '../toasts';

/**
 * Returns a press handler that validates `form` and calls `saveValues`. It ignores presses until
 * that call settles, and reports a rejection as the form's `root` error.
 */
export function useSubmitForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<void>,
): () => void {
  // `formState.isSubmitting` is set only after a render, which a double tap can precede.
  const isSubmittingRef = useRef(false);

  return () => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    void form
      .handleSubmit(saveValues)()
      .catch(() => form.setError('root', { message: SAVE_FAILED_MESSAGE }))
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };
}
