import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '../Components/Button';
import { ErrorText } from '../Components/ErrorText';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { useSubmitForm } from '../Components/FieldForm/use-submit-form';
import { Icon } from '../Components/Icon';
import { Screen } from '../Components/Screen';
import { ScrollBody } from '../Components/ScrollBody';
import { useIsKeyboardVisible } from '../Components/use-is-keyboard-visible';
import { cleanText } from '../Formatting/text';
import { useAppDispatch, useAppSelector } from '../State/hooks';
import { selectIsSessionExpired } from '../State/session-slice';
import { signIn, type SignInFailure } from '../State/session-thunks';
import { MAX_HEADLINE_SCALE, spacing, textPresets, typefaces } from '../theme';
import { CREDENTIAL_FIELDS, ORGANIZATION_FIELD, type SignInValues } from './sign-in-fields';

const FAILURE_MESSAGES: Record<SignInFailure, string> = {
  invalidCredentials: 'Incorrect credentials',
  noConnection: 'No connection; sign-in needs internet',
  organizationRequired:
    'More than one organization has this username. Enter the code that your office gave you.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  membershipSystemUnavailable:
    "Your membership system isn't responding, so Lapel can't check your password. Try again soon.",
  unexpected: "Lapel couldn't sign you in. Try again in a moment.",
};

const EXPIRED_MESSAGE = 'You were signed out. Sign in again to sync any waiting changes.';

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [errorMessage, setErrorMessage] = useState(isSessionExpired ? EXPIRED_MESSAGE : null);
  const [fields, setFields] = useState(CREDENTIAL_FIELDS);
  const form = useForm<SignInValues>({
    defaultValues: { username: '', password: '', organization: '' },
  });
  const { isSubmitting } = form.formState;

  async function sendCredentials(values: SignInValues): Promise<void> {
    setErrorMessage(null);
    const failure = await dispatch(
      signIn({
        username: cleanText(values.username),
        password: values.password,
        organization: cleanText(values.organization) || undefined,
      }),
    );
    setErrorMessage(failure && FAILURE_MESSAGES[failure]);
    if (failure === 'organizationRequired') {
      setFields([...CREDENTIAL_FIELDS, ORGANIZATION_FIELD]);
    }
  }
  const submitForm = useSubmitForm(form, sendCredentials);

  return (
    <Screen>
      <ScrollBody contentStyle={styles.content}>
        {!isKeyboardVisible && <Brand />}
        <FieldForm form={form} fields={fields} onSubmit={submitForm} />
        <ErrorText message={errorMessage} style={styles.error} />
        <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
        <Text style={textPresets.caption}>Use the password for your membership system.</Text>
      </ScrollBody>
    </Screen>
  );
}

function Brand(): ReactElement {
  return (
    <View style={styles.brand}>
      <Icon name="badge-account-horizontal-outline" size={112} />
      <Text role="heading" maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.name}>
        Lapel
      </Text>
      <Text maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.tagline}>
        Your members, wherever you meet them
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.page, paddingHorizontal: 32 },
  brand: { alignItems: 'center', marginHorizontal: -spacing.page, marginBottom: spacing.gap },
  name: { ...textPresets.screenTitle, fontSize: 52 },
  tagline: {
    ...textPresets.cardTitle,
    fontFamily: typefaces.serif,
    fontSize: 19,
    textAlign: 'center',
  },
  error: { textAlign: 'center' },
});
