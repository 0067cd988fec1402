import type { TextInputProps } from 'react-native';

import { zCredentials } from '../Api/generated/zod.gen';
import type { FieldDescriptor } from '../Components/FieldForm/field-descriptor';

export interface SignInValues {
  username: string;
  password: string;
  organization: string;
}

const VERBATIM_INPUT_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export const CREDENTIAL_FIELDS: FieldDescriptor<SignInValues>[] = [
  {
    name: 'username',
    label: 'Username',
    schema: zCredentials.shape.username,
    requiredMessage: 'Enter your username',
    inputProps: { ...VERBATIM_INPUT_PROPS, autoComplete: 'username', inputMode: 'email' },
  },
  {
    name: 'password',
    label: 'Password',
    schema: zCredentials.shape.password,
    requiredMessage: 'Enter your password',
    inputProps: {
      ...VERBATIM_INPUT_PROPS,
      autoComplete: 'current-password',
      secureTextEntry: true,
    },
  },
];

/** Shown only when the username belongs to several organizations. */
export const ORGANIZATION_FIELD: FieldDescriptor<SignInValues> = {
  name: 'organization',
  label: 'Organization code',
  schema: zCredentials.shape.organization,
  inputProps: { ...VERBATIM_INPUT_PROPS, autoComplete: 'off', autoFocus: true },
};
