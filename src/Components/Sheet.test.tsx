import { screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { KEYBOARD_HEIGHT, showKeyboard } from '../../tests/support/keyboard';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import { fillField, openContact, openTab, pressButton } from '../../tests/support/screen-actions';

async function renderRecord() {
  const tenant = createTestTenant();
  const contact = tenant.addContact();
  tenant.addContact({ firstName: 'Omar', lastName: 'Bashir', email: 'omar@cedar.example' });
  await renderApp({ tenant });
  await openContact('Ana Ruiz');
  return { tenant, contact };
}

async function renderDuplicateWarning() {
  const record = await renderRecord();
  await pressButton('Edit email');
  await fillField('Email', 'omar@cedar.example');
  await pressButton('Save');
  await screen.findByText('Possible duplicate');
  return record;
}

test('stays above a keyboard that was already open', async () => {
  await renderRecord();
  showKeyboard();

  await pressButton('Add note');

  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('moves above a keyboard that opens', async () => {
  await renderRecord();
  await pressButton('Add note');

  showKeyboard();

  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('focuses its input after a delay instead of on mount', async () => {
  await renderRecord();
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  await pressButton('Add note');
  await advanceTime(400);

  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', false);
  expect(focusInput).toHaveBeenCalledTimes(1);
});

describe('when a conflict follows another sheet', () => {
  async function saveConflictingDuplicate() {
    const { tenant, contact } = await renderDuplicateWarning();
    tenant.updateContact(contact.id, { email: 'office@bright.example' });
    await pressButton('Save anyway');
    await screen.findByText('Your edit needs attention');
  }

  test('waits for the dismissal animation only on iOS', async () => {
    await saveConflictingDuplicate();

    expect(screen.queryAllByTestId('sheet')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });

  test('shows the conflict after the dismissal animation', async () => {
    await saveConflictingDuplicate();

    await advanceTime(600);

    expect(screen.getByText('Which email address?')).toBeOnTheScreen();
  });
});

test('returns to a covered screen to ask about its unsaved edit', async () => {
  await renderDuplicateWarning();
  await pressButton('Open existing record');
  await screen.findByRole('heading', { name: 'Omar Bashir' });

  await openTab('Contacts');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Ana Ruiz' })).toBeOnTheScreen();
});
