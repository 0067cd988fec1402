import type { ReactElement, ReactNode } from 'react';
import { Controller, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { cleanText } from '../../Formatting/text';
import { spacing } from '../../theme';
import { type FieldDescriptor, getFieldError } from './field-descriptor';
import { TextField } from './TextField';
import { useAutoFocus } from './use-auto-focus';

interface FieldFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  fields: FieldDescriptor<Values>[];
  /** Called for the return key of the last field. Without it, that key closes the keyboard. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  /** Icon buttons beside the input of a single-field form. */
  trailing?: ReactNode;
}

/** Renders and validates one text input for each descriptor. */
export function FieldForm<Values extends FieldValues>({
  form,
  fields,
  onSubmit,
  autoFocus = false,
  trailing,
}: FieldFormProps<Values>): ReactElement {
  const [firstField] = fields;
  const nativeAutoFocus = useAutoFocus(
    autoFocus,
    () => firstField && form.setFocus(firstField.name),
  );

  function validateField(field: FieldDescriptor<Values>, text: string): string | undefined {
    const hasAlternative =
      field.alternativeName !== undefined &&
      cleanText(form.getValues(field.alternativeName)) !== '';
    return getFieldError(hasAlternative ? { ...field, requiredMessage: undefined } : field, text);
  }

  function getReturnKeyProps(index: number): TextInputProps {
    const nextField = fields[index + 1];
    return nextField
      ? {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextField.name),
        }
      : { enterKeyHint: 'done', onSubmitEditing: () => onSubmit?.() };
  }

  return (
    <View style={styles.form}>
      {fields.map((field, index) => (
        <Controller
          key={field.name}
          control={form.control}
          name={field.name}
          rules={{
            validate: text => validateField(field, text),
            deps: fields.find(other => other.alternativeName === field.name)?.name,
          }}
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <TextField
              ref={ref}
              label={field.label}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              errorMessage={fieldState.error?.message}
              autoFocus={nativeAutoFocus && field === firstField}
              trailing={trailing}
              {...(field.inputProps?.multiline ? {} : getReturnKeyProps(index))}
              {...field.inputProps}
            />
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.page, paddingVertical: spacing.gap },
});
