import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import { cleanText, formatNumber } from '../../Formatting/text';

export interface FieldRules {
  /** The field's validator, generated from the server's OpenAPI file. */
  schema: ZodType;
  /** Makes the field required. */
  requiredMessage?: string;
  /** Shown when `schema` rejects the text for a reason other than its length. */
  invalidMessage?: string;
}

export interface FieldDescriptor<Values extends FieldValues> extends FieldRules {
  name: FieldPathByValue<Values, string>;
  label: string;
  /** A required field may stay empty while this other field has text. */
  alternativeName?: FieldPathByValue<Values, string>;
  inputProps?: TextInputProps;
}

/** The wording and keyboard of every email field. The address is a member's, so autofill is off. */
export const EMAIL_FIELD = {
  label: 'Email',
  invalidMessage: 'Enter a valid email address',
  inputProps: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
  },
} as const;

/** The keyboard of a field that holds the name of a person or company. */
export const NAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
};

/** Returns the message for `text`, or undefined if it is valid once cleaned. */
export function getFieldError(rules: FieldRules, text: string): string | undefined {
  const cleanedText = cleanText(text);
  if (cleanedText === '') {
    return rules.requiredMessage;
  }

  const issues = rules.schema.safeParse(cleanedText).error?.issues ?? [];
  const lengthIssue = issues.find(issue => issue.code === 'too_big');
  if (lengthIssue) {
    return `Use ${formatNumber(Number(lengthIssue.maximum))} characters or fewer`;
  }
  return issues.length > 0 ? (rules.invalidMessage ?? "This doesn't look right") : undefined;
}
