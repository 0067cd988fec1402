import { screen, userEvent } from '@testing-library/react-native';

import type { Credentials } from '../../src/Api/generated';

type AccessibleName = string | RegExp;

export async function pressButton(name: AccessibleName) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(label: 'Home' | 'Contacts' | 'Events' | 'Tasks' | 'More') {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${label}(,|$)`)));
}

/** Replaces the text of the input with that label. */
export async function fillField(label: AccessibleName, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function submitCredentials({ username, password }: Credentials) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Opens the record from the Contacts tab's list. */
export async function openContact(name: string) {
  await openTab('Contacts');
  await pressButton(name);
  await screen.findByRole('heading', { name });
}

/** Adds a note to the open contact record. */
export async function addNote(body: string) {
  await pressButton('Add note');
  await fillField('Note', body);
  await pressButton('Save');
  await screen.findByText(body);
}
